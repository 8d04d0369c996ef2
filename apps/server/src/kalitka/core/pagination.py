"""Keyset pagination of logs, newest first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement, Row, Select, SQLColumnExpression, select, tuple_, union_all

from kalitka.core.database import db
from kalitka.core.errors import InvalidInputError
from kalitka.core.query_execution import force_custom_plans
from kalitka.core.schemas import Instant, RequestSchema, ResponseSchema

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100
MAX_CURSOR_LENGTH = 200

ItemT = TypeVar("ItemT")
AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]

cursor_adapter = TypeAdapter(tuple[Instant, UUID])


class Page(ResponseSchema, Generic[ItemT]):
    """Subclass it to name a page in the OpenAPI document: `class CallPage(Page[Call])`."""

    items: list[ItemT]
    next_cursor: str | None = None


class PageQuery(RequestSchema):
    cursor: Annotated[str, Field(max_length=MAX_CURSOR_LENGTH)] | None = None
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


def encode_cursor(time: datetime, row_id: UUID) -> str:
    return urlsafe_b64encode(cursor_adapter.dump_json((time, row_id))).decode()


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return cursor_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidInputError(
            "cursor is malformed", fields={"cursor": "invalid_cursor"}
        ) from None


def _limit_to_page(
    statement: AnySelect,
    query: PageQuery,
    time_column: SQLColumnExpression[datetime],
    id_column: SQLColumnExpression[UUID],
) -> AnySelect:
    """Select one row more than the page, which shows whether another page follows."""
    if query.cursor:
        statement = statement.where(tuple_(time_column, id_column) < decode_cursor(query.cursor))
    return statement.order_by(time_column.desc(), id_column.desc()).limit(query.limit + 1)


def fetch_page(
    statement: AnySelect,
    query: PageQuery,
    *,
    time_column: SQLColumnExpression[datetime],
    id_column: SQLColumnExpression[UUID],
) -> tuple[Sequence[AnyRow], str | None]:
    """Return the rows after `query.cursor`, and the cursor of the next page if there is one."""
    force_custom_plans()
    rows = db.session.execute(
        _limit_to_page(statement, query, time_column, id_column).add_columns(
            time_column.label("cursor_time"), id_column.label("cursor_id")
        )
    ).all()
    if len(rows) <= query.limit:
        return rows, None
    last_row = rows[query.limit - 1]
    return rows[: query.limit], encode_cursor(last_row.cursor_time, last_row.cursor_id)


def fetch_merged_page(
    statement: AnySelect,
    query: PageQuery,
    *,
    partitions: Sequence[ColumnElement[bool]],
    time_column: SQLColumnExpression[datetime],
    id_column: SQLColumnExpression[UUID],
) -> tuple[Sequence[AnyRow], str | None]:
    """Like `fetch_page`, for the rows that match any of `partitions`, such as one per address.

    Each partition reads one page from its index, where `address_id IN (...)` would sort all rows.
    """
    if not partitions:
        return [], None
    pages = [
        _limit_to_page(select(id_column).where(partition), query, time_column, id_column)
        for partition in partitions
    ]
    candidates = statement.where(id_column.in_(union_all(*pages)))
    return fetch_page(candidates, query, time_column=time_column, id_column=id_column)
