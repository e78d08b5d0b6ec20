"""Create the development database if it is absent, migrate it and load the sample family once."""

import argparse
import asyncio
import sys

from sqlalchemy.exc import OperationalError

from dev.database import create_database_if_absent, drop_database, migrate_database
from dev.sample_family import load_sample_family
from dev.settings import DevSettings
from littleshelf.database.sessions import build_engine_url


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    arguments = parser.parse_args()
    settings = DevSettings()
    database_url = settings.database_url

    try:
        if arguments.reset:
            drop_database(database_url)
        create_database_if_absent(database_url)
    except OperationalError as error:
        # str() of a URL hides its password.
        url = build_engine_url(database_url).set(drivername="postgresql")
        reason = str(error.orig).splitlines()[0]
        sys.exit(f"Cannot connect to PostgreSQL at {url}; start it or set DATABASE_URL ({reason})")
    migrate_database(database_url)
    asyncio.run(load_sample_family(settings))


if __name__ == "__main__":
    main()
