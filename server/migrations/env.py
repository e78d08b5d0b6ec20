from alembic import context
from sqlalchemy import NullPool, create_engine

from littleshelf.database.registry import metadata
from littleshelf.database.sessions import build_engine_url
from littleshelf.settings import DatabaseSettings


def is_application_object(name: str | None, type_: str, _parent_names: object) -> bool:
    """Exclude the tables that Celery creates when its broker is this database."""
    return not (type_ == "table" and str(name).startswith("kombu_"))


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(build_engine_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(
        connection=connection, target_metadata=metadata, include_name=is_application_object
    )
    with context.begin_transaction():
        context.run_migrations()
