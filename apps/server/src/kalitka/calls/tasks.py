from datetime import timedelta

from kalitka.calls import panel_commands, retention, snapshots, transitions
from kalitka.core.database import commit_transaction
from kalitka.core.settings import OperatorId
from kalitka.core.task_queue import (
    TaskQueue,
    define_periodic_operator_task,
    define_periodic_task,
    route_to_queue,
)


@route_to_queue(TaskQueue.CALLS)
@define_periodic_task(timedelta(seconds=1))
def end_expired_calls() -> None:
    transitions.end_expired_calls()
    commit_transaction()


@define_periodic_operator_task(timedelta(seconds=2))
def resend_panel_commands(operator: str) -> None:
    panel_commands.resend_commands(OperatorId(operator))


@route_to_queue(TaskQueue.EXPORTS)
@define_periodic_task(timedelta(seconds=30))
def upload_pending_snapshots() -> None:
    snapshots.upload_pending_snapshots()


@route_to_queue(TaskQueue.EXPORTS)
@define_periodic_task(timedelta(minutes=5))
def apply_retention() -> None:
    retention.delete_old_calls()
    retention.delete_orphaned_snapshots()
