from datetime import datetime

from prometheus_client import Histogram
from sqlalchemy import ColumnElement, and_

from kalitka.calls import transitions
from kalitka.calls.announcements import start_ringing
from kalitka.calls.creation import insert_call
from kalitka.calls.models import CallEndReason, CallRecord
from kalitka.calls.snapshots import add_snapshot
from kalitka.calls.webhook_order import CallEnd, record_call_end, record_call_start
from kalitka.core.clock import get_current_time
from kalitka.core.database import run_after_commit
from kalitka.core.request_logging import get_request_time
from kalitka.core.settings import OperatorId
from kalitka.integrations.operator import events

END_REASONS = {
    events.CallEndReason.HUNG_UP: CallEndReason.PANEL_HUNG_UP,
    events.CallEndReason.TIMED_OUT: CallEndReason.TIMEOUT,
    events.CallEndReason.ANSWERED_ON_HANDSET: CallEndReason.ANSWERED_ON_HANDSET,
}

ring_latency_histogram = Histogram(
    "kalitka_ring_latency_seconds",
    "Time from the receipt of call.started until its socket events are published.",
    ["operator"],
)


def handle_call_started(operator: OperatorId, event: events.CallStarted) -> None:
    earlier_end = record_call_start(operator, event.call_id)
    call = insert_call(operator, event)
    if call is None:
        return
    if event.snapshot:
        add_snapshot(call.id, event.snapshot)

    if earlier_end:
        _end_call(CallRecord.id == call.id, earlier_end.reason, earlier_end.ended_at)
    elif call.expires_at <= get_current_time():
        transitions.end_expired_calls(CallRecord.id == call.id)
    else:
        start_ringing(call.id, call.address_id)
        run_after_commit(lambda: _record_ring_latency(operator))


def handle_call_ended(operator: OperatorId, event: events.CallEnded) -> None:
    ended_at = min(event.occurred_at, get_current_time())
    record_call_end(operator, event.call_id, CallEnd(ended_at, event.reason))
    is_event_call = and_(CallRecord.operator == operator, CallRecord.external_id == event.call_id)
    _end_call(is_event_call, event.reason, ended_at)


def _end_call(
    is_event_call: ColumnElement[bool], reason: events.CallEndReason, ended_at: datetime
) -> None:
    if reason is events.CallEndReason.ANSWERED_ON_HANDSET:
        transitions.mark_answered_on_handset(is_event_call, answered_at=ended_at)
    transitions.end_calls(is_event_call, reason=END_REASONS[reason], ended_at=ended_at)


def _record_ring_latency(operator: OperatorId) -> None:
    latency = get_current_time() - get_request_time()
    ring_latency_histogram.labels(operator=operator).observe(latency.total_seconds())
