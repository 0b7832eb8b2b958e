"""Creates, migrates and drops databases on the PostgreSQL server that DATABASE_URL names."""

import getpass
import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parent.parent
DEFAULT_DATABASE_URL = "postgresql:///radstand_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


@contextmanager
def connect_to_server(database_url: str) -> Iterator[psycopg.Connection]:
    try:
        with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
            yield connection
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        raise SystemExit(
            f"Cannot use PostgreSQL at DATABASE_URL={make_url(database_url)}:\n"
            f"  {str(error).splitlines()[0]}\n"
            "Start PostgreSQL and create a role that may create databases:\n"
            f"  sudo -u postgres createuser --createdb {getpass.getuser()}"
        ) from None


def build_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            # template0 allows UTF8 also on a server that was initialised with another encoding.
            statement = SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(Identifier(name)))
    command.upgrade(build_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop it afterwards."""
    name = f"radstand_test_{uuid4().hex}"
    url = make_url(get_database_url()).set(database=name)
    database_url = url.render_as_string(hide_password=False)
    prepare_database(database_url)
    try:
        yield database_url
    finally:
        with connect_to_server(database_url) as connection:
            connection.execute(SQL("DROP DATABASE {} WITH (FORCE)").format(Identifier(name)))
