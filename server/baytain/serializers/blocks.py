from sqlalchemy import select

from baytain.database import db
from baytain.models.blocks import Block
from baytain.models.profiles import AccountStatus, Profile
from baytain.schemas.blocks import BlockedMember


def serialize_blocks(blocks: list[Block]) -> list[BlockedMember]:
    deleted_ids = db.session.scalars(
        select(Profile.id).where(
            Profile.id.in_([block.blocked_profile_id for block in blocks]),
            Profile.account_status == AccountStatus.DELETING,
        )
    ).all()
    return [
        BlockedMember(
            id=block.blocked_profile_id,
            display_name=None if block.blocked_profile_id in deleted_ids else block.blocked_name,
            blocked_at=block.created_at,
        )
        for block in blocks
    ]
