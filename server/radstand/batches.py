"""Reads a large result by keyset pagination, so a slow download holds no database connection."""

from collections.abc import AsyncIterator, Sequence
from typing import Any, NamedTuple

from sqlalchemy import Label, Row, Select, SQLColumnExpression, tuple_

from radstand.resources import Resources

ResultRow = Row[*tuple[Any, ...]]
RowQuery = Select[*tuple[Any, ...]]
SortColumns = Sequence[SQLColumnExpression[Any]]


class BatchQuery(NamedTuple):
    query: RowQuery
    # Ascending. No column may be NULL, and together they must be unique.
    sort_columns: SortColumns
    batch_size: int

    async def read_batches(self, resources: Resources) -> AsyncIterator[Sequence[ResultRow]]:
        """Each row has the query's columns, followed by sort_columns. No batch is empty."""
        key_columns: list[Label[Any]] = [column.label(None) for column in self.sort_columns]
        sorted_query = self.query.add_columns(*key_columns).order_by(*key_columns)
        query = sorted_query
        while True:
            async with resources.session_factory() as session:
                rows = (await session.execute(query.limit(self.batch_size))).all()
            if not rows:
                return
            yield rows
            last_key = tuple(rows[-1][-len(key_columns) :])
            query = sorted_query.where(tuple_(*self.sort_columns) > last_key)
