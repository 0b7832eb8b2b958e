from typing import Any

from sqlalchemy import SQLColumnExpression, asc, desc, func
from sqlalchemy.ext.asyncio import AsyncSession

from radstand.batches import RowQuery, SortColumns
from radstand.fleet_reports.parameters import PageQuery
from radstand.fleet_reports.schemas import RowT, TablePage


def sort_nulls_last(column: SQLColumnExpression[Any], page: PageQuery) -> SortColumns:
    return [column.is_not(None) if page.is_descending else column.is_(None), column]


async def fetch_rows(
    session: AsyncSession,
    row_model: type[RowT],
    query: RowQuery,
    sort_columns: SortColumns,
    page: PageQuery,
) -> list[RowT]:
    """The last of sort_columns must be unique."""
    id_column = sort_columns[-1]
    sort_direction = desc if page.is_descending else asc
    sorted_query = query.order_by(*(sort_direction(column) for column in sort_columns))
    # Selecting the ids first evaluates the query's subqueries only for the rows of the page.
    id_query = sorted_query.with_only_columns(id_column).offset(page.offset).limit(page.limit)
    row_ids = (await session.scalars(id_query)).all()
    rows = await session.execute(sorted_query.where(id_column.in_(row_ids)))
    return [row_model.model_validate(row) for row in rows]


async def fetch_page(
    session: AsyncSession,
    row_model: type[RowT],
    query: RowQuery,
    sort_columns: SortColumns,
    page: PageQuery,
) -> TablePage[RowT]:
    rows = await fetch_rows(session, row_model, query, sort_columns, page)
    total_count = len(rows)
    if page.offset > 0 or len(rows) == page.limit:
        total_count = (await session.scalars(query.with_only_columns(func.count()))).one()
    return TablePage(rows=rows, total_count=total_count)
