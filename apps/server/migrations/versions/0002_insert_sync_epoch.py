"""Insert the sync epoch"""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute("INSERT INTO sync_epoch (epoch) VALUES (gen_random_uuid())")


def downgrade() -> None:
    op.execute("DELETE FROM sync_epoch")
