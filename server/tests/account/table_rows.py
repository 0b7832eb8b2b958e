"""Fills every table from the SQLAlchemy metadata, so a new table is tested without registration."""

from datetime import UTC, date, datetime
from uuid import uuid4

from sqlalchemy import Table, insert, select, types

from radstand.database import Base

# Every other table must be exported, and emptied by the deletion of its user.
TABLES_WITHOUT_USER_DATA = {"file_deletions", "rate_limit_counters", "store_refunds", "type_codes"}
# The values that a check constraint requires.
REQUIRED_VALUES = {"vehicles": {"organization_id": None}}


def list_user_tables() -> list[Table]:
    tables = Base.metadata.sorted_tables
    return [table for table in tables if table.name not in TABLES_WITHOUT_USER_DATA]


def build_column_value(column, marker):
    if isinstance(column.type, types.Enum):
        return column.type.enums[0]
    values_by_type = {
        types.String: f"{marker} {column}",
        types.Uuid: uuid4(),
        types.Boolean: True,
        types.Integer: 1,
        types.Float: 1.5,
        types.Date: date(2026, 3, 2),
        types.DateTime: datetime(2026, 3, 2, tzinfo=UTC),
        types.ARRAY: [],
        types.JSON: {},
    }
    return next(value for key, value in values_by_type.items() if isinstance(column.type, key))


async def seed_user_tables(resources, account):
    """Add one row of account to each user table. Each text starts with the account's address."""
    rows = {"users": {"id": account.id}}
    async with resources.session_factory.begin() as session:
        for table in list_user_tables():
            if table.name == "users":
                continue
            row = {
                column.name: build_column_value(column, account.email)
                for column in table.c
                if column.computed is None
            }
            for key in table.foreign_keys:
                row[key.parent.name] = rows[key.column.table.name][key.column.name]
            rows[table.name] = row | REQUIRED_VALUES.get(table.name, {})
            await session.execute(insert(table).values(rows[table.name]))


async def read_user_tables(resources):
    async with resources.session_factory() as session:
        return {
            table.name: (await session.execute(select(table).order_by(*table.primary_key))).all()
            for table in list_user_tables()
        }
