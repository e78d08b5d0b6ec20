"""Add the restricted role and the policies that limit it to one family"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

# Table name: column with the family id
FAMILY_TABLES = {
    "families": "id",
    "change_log": "family_id",
    "children": "family_id",
    "exports": "family_id",
    "growth_records": "family_id",
    "inbox_items": "family_id",
    "members": "family_id",
    "observations": "family_id",
    "outbox_jobs": "family_id",
    "readiness_marks": "family_id",
    "schedule_entries": "family_id",
    "shelf_events": "family_id",
    "shelf_items": "family_id",
    "weekly_reflections": "family_id",
}

# Roles are cluster-wide, so another database may have created this one already. Its name includes
# the login role because, since PostgreSQL 16, only the creator of a role can grant it.
CREATE_ROLE = """
DO $$
DECLARE
    role_name name := 'littleshelf_restricted_' || session_user;
BEGIN
    IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = role_name) THEN
        EXECUTE 'CREATE ROLE ' || quote_ident(role_name) || ' NOLOGIN';
    END IF;
    IF NOT pg_has_role(role_name, 'USAGE') THEN
        EXECUTE 'GRANT ' || quote_ident(role_name) || ' TO SESSION_USER';
    END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN
    -- A concurrent migration of another database created and granted the role.
    NULL;
END
$$
"""


def get_quoted_role_name() -> str:
    query = sa.text("SELECT quote_ident('littleshelf_restricted_' || session_user)")
    return op.get_bind().execute(query).scalar_one()


def upgrade() -> None:
    op.execute(CREATE_ROLE)
    role_name = get_quoted_role_name()
    op.execute(f"GRANT SELECT ON sync_epoch TO {role_name}")
    for table_name, family_column in FAMILY_TABLES.items():
        privileges = "SELECT" if table_name == "change_log" else "SELECT, INSERT, UPDATE, DELETE"
        op.execute(f"GRANT {privileges} ON {table_name} TO {role_name}")
        op.execute(f"ALTER TABLE {table_name} ENABLE ROW LEVEL SECURITY")
        op.execute(
            f"CREATE POLICY family_isolation ON {table_name} USING"
            f" ({family_column} = NULLIF(current_setting('app.family_id', true), '')::uuid)"
        )


def downgrade() -> None:
    for table_name in FAMILY_TABLES:
        op.execute(f"DROP POLICY family_isolation ON {table_name}")
        op.execute(f"ALTER TABLE {table_name} DISABLE ROW LEVEL SECURITY")
    op.execute(f"REVOKE ALL ON ALL TABLES IN SCHEMA public FROM {get_quoted_role_name()}")
