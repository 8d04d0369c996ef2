"""Keyset pagination of logs, newest first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import Row, Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from kalitka.core.database import db
from kalitka.core.errors import InvalidInputError
from kalitka.core.schemas import Instant, RequestSchema, ResponseSchema

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100
MAX_CURSOR_LENGTH = 200

Item = TypeVar("Item")
AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]

cursor_adapter = TypeAdapter(tuple[Instant, UUID])


class Page(ResponseSchema, Generic[Item]):
    """Subclass it to name a page in the OpenAPI document: `class CallPage(Page[Call])`."""

    items: list[Item]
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


def fetch_page(
    statement: AnySelect,
    query: PageQuery,
    *,
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
) -> tuple[Sequence[AnyRow], str | None]:
    """Return the rows after `query.cursor`, and the cursor of the next page if there is one."""
    if query.cursor:
        statement = statement.where(tuple_(time_column, id_column) < decode_cursor(query.cursor))
    rows = db.session.execute(
        statement.add_columns(time_column.label("cursor_time"), id_column.label("cursor_id"))
        .order_by(time_column.desc(), id_column.desc())
        .limit(query.limit + 1)
    ).all()
    if len(rows) <= query.limit:
        return rows, None
    last_row = rows[query.limit - 1]
    return rows[: query.limit], encode_cursor(last_row.cursor_time, last_row.cursor_id)
