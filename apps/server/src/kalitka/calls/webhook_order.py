"""A call's two webhooks may arrive in either order, or together. Each locks the same row first."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.sql.dml import ReturningInsert

from kalitka.calls.models import CallWebhookState
from kalitka.core.query_execution import execute_prebuilt
from kalitka.core.settings import OperatorId
from kalitka.integrations.operator.events import CallEndReason


@dataclass(frozen=True)
class CallEnd:
    ended_at: datetime
    reason: CallEndReason


def _build_upsert(*updated_columns: str) -> ReturningInsert[datetime | None, CallEndReason | None]:
    statement = insert(CallWebhookState)
    return statement.on_conflict_do_update(
        index_elements=["operator", "external_id"],
        set_={name: statement.excluded[name] for name in updated_columns},
    ).returning(CallWebhookState.ended_at, CallWebhookState.end_reason)


UPSERT_START = _build_upsert("updated_at")
UPSERT_END = _build_upsert("updated_at", "ended_at", "end_reason")


def record_call_start(operator: OperatorId, external_id: str) -> CallEnd | None:
    """Return the call's end if its webhook came first."""
    values = {"operator": operator, "external_id": external_id}
    ended_at, reason = execute_prebuilt(UPSERT_START, values).one()
    return CallEnd(ended_at, reason) if ended_at and reason else None


def record_call_end(operator: OperatorId, external_id: str, end: CallEnd) -> None:
    values = {
        "operator": operator,
        "external_id": external_id,
        "ended_at": end.ended_at,
        "end_reason": end.reason,
    }
    execute_prebuilt(UPSERT_END, values)
