"""Index read inbox items by age, to find the expired ones"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

INDEX_NAME = "inbox_items_created_at_idx"


def upgrade() -> None:
    op.create_index(INDEX_NAME, "inbox_items", ["created_at"], postgresql_where=sa.text("read"))


def downgrade() -> None:
    op.drop_index(INDEX_NAME)
