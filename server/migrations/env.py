import os

from alembic import context
from sqlalchemy import NullPool, create_engine

# These two imports register every model with Base.metadata.
import radstand.routers
import radstand.scheduler  # noqa: F401
from radstand.database import Base, build_driver_url

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
