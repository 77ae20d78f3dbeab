"""Add profiles.value_signature and its index

Adding the column rewrites profiles, which stays locked until its indexes are built.
"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    _drop_covering_indexes()
    signature = sa.Computed("(value_mask | (value_mask >> 10) | (value_mask >> 20)) & 1023", True)
    op.add_column(
        "profiles", sa.Column("value_signature", sa.SmallInteger(), signature, nullable=False)
    )
    _create_covering_indexes("value_mask, value_count, value_signature")
    op.execute("""
        CREATE INDEX ix_profiles_discover_by_signature
        ON profiles (gender, country, value_signature, dob)
        INCLUDE (value_mask, value_count, last_active_at, id, marital_history, sect)
        WHERE is_discoverable
    """)
    # The rewrite clears the visibility map, which index-only scans need.
    with op.get_context().autocommit_block():
        op.execute("VACUUM ANALYZE profiles")


def downgrade() -> None:
    op.drop_index("ix_profiles_discover_by_signature")
    _drop_covering_indexes()
    op.drop_column("profiles", "value_signature")
    _create_covering_indexes("value_mask, value_count")


def _drop_covering_indexes() -> None:
    op.drop_index("ix_profiles_discover_by_activity")
    op.drop_index("ix_profiles_discover_by_filter")


def _create_covering_indexes(value_columns: str) -> None:
    op.execute(f"""
        CREATE INDEX ix_profiles_discover_by_activity
        ON profiles (gender, last_active_at DESC, id DESC, marital_history, sect, country, dob)
        INCLUDE ({value_columns})
        WHERE is_discoverable
    """)
    op.execute(f"""
        CREATE INDEX ix_profiles_discover_by_filter
        ON profiles (gender, marital_history, sect, country, dob)
        INCLUDE ({value_columns}, last_active_at, id)
        WHERE is_discoverable
    """)
