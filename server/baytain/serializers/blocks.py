from baytain.models.blocks import Block
from baytain.models.profiles import AccountStatus
from baytain.schemas.blocks import BlockedMember


def serialize_block(block: Block) -> BlockedMember:
    is_deleted = block.blocked_profile.account_status is AccountStatus.DELETING
    return BlockedMember(
        id=block.blocked_profile_id,
        display_name=None if is_deleted else block.blocked_name,
        blocked_at=block.created_at,
    )
