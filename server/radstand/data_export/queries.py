"""Selects a user's rows by following the foreign keys, so a new table needs no registration."""

from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Column, ColumnElement, Table, and_, any_, case, func, or_, select

from radstand.batches import BatchQuery
from radstand.database import Base
from radstand.memberships.models import IS_INVITED, Membership, Organization
from radstand.users.models import User

BATCH_SIZE = 1000
OMITTED_TABLES = {"verification_codes", "version_counters", "tombstones"}
SECRET_COLUMNS = {
    "push_token",
    "ticket_id",
    # For Google Play, these three hold purchase tokens.
    "transaction_id",
    "subscription_id",
    "replaced_subscription_id",
}
SYNC_COLUMNS = {"version", "installation_id", "change_numbers", "sync_epoch"}


def is_user_reference(column: Column[Any]) -> bool:
    return any(key.column.table is User.__table__ for key in column.foreign_keys)


def build_ownership_conditions(table: Table, user_id: UUID) -> list[ColumnElement[bool]]:
    """Match the rows that deleting the user would delete, except through their organization."""
    if table is User.__table__:
        return [User.id == user_id]
    conditions = []
    for key in table.foreign_keys:
        if key.ondelete != "CASCADE" or key.column.table is Organization.__table__:
            continue
        if parent_conditions := build_ownership_conditions(key.column.table, user_id):
            parent_keys = select(key.column).where(or_(*parent_conditions)).scalar_subquery()
            # Within OR, PostgreSQL uses an index for ANY(ARRAY(...)) but not for IN (...).
            conditions.append(key.parent == any_(func.array(parent_keys)))
    return conditions


def build_reference_conditions(table: Table, user_id: UUID) -> list[ColumnElement[bool]]:
    """Match the rows about the user, and those that they wrote and that are about nobody else."""
    subject_columns = [
        column for column in table.c if is_user_reference(column) and column.name != "created_by"
    ]
    conditions = [column == user_id for column in subject_columns]
    if "created_by" in table.c:
        has_no_subject = [column.is_(None) for column in subject_columns]
        conditions.append(and_(table.c.created_by == user_id, *has_no_subject))
    return conditions


def build_row_conditions(table: Table, user: User) -> list[ColumnElement[bool]]:
    """A row is exported if it matches any condition. A table without user data has none."""
    conditions = [
        *build_ownership_conditions(table, user.id),
        *build_reference_conditions(table, user.id),
    ]
    if table is Membership.__table__:
        conditions.append(and_(Membership.invite_email == user.email, IS_INVITED))
    return conditions


def build_model_filter(model: type[Base], user: User) -> ColumnElement[bool]:
    return or_(*build_row_conditions(Base.metadata.tables[model.__tablename__], user))


def mask_other_users(column: Column[Any], user_id: UUID) -> ColumnElement[Any]:
    return case((column == user_id, column)) if is_user_reference(column) else column


def build_table_queries(user: User) -> dict[str, BatchQuery]:
    """Return the query for each exported table by its name. Column labels are camelCase."""
    queries: dict[str, BatchQuery] = {}
    for table in Base.metadata.sorted_tables:
        conditions = build_row_conditions(table, user)
        if not conditions or table.name in OMITTED_TABLES:
            continue
        columns = [
            mask_other_users(column, user.id).label(to_camel(column.name))
            for column in table.c
            if column.name not in SECRET_COLUMNS | SYNC_COLUMNS and column.computed is None
        ]
        query = select(*columns).where(or_(*conditions))
        time_columns = [table.c.created_at] if "created_at" in table.c else []
        queries[table.name] = BatchQuery(query, [*time_columns, *table.primary_key], BATCH_SIZE)
    return queries
