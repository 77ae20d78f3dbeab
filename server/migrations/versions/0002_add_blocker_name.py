"""Add blocks.blocker_name"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("blocks", sa.Column("blocker_name", sa.Text(), nullable=True))
    # A blocked member sees the blocker's name only in their conversation.
    op.execute("""
        UPDATE blocks SET blocker_name = profiles.last_verified_name
        FROM profiles
        WHERE profiles.id = blocker_profile_id AND (blocker_profile_id, blocked_profile_id) IN (
            SELECT profile_a_id, profile_b_id FROM conversations WHERE closed
            UNION ALL SELECT profile_b_id, profile_a_id FROM conversations WHERE closed
        )
    """)


def downgrade() -> None:
    op.drop_column("blocks", "blocker_name")
