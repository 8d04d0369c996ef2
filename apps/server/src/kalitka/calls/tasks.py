from datetime import timedelta

from kalitka.calls import retention, snapshots, transitions
from kalitka.core.database import commit_transaction
from kalitka.core.task_queue import TaskQueue, define_periodic_task, route_to_queue


@route_to_queue(TaskQueue.CALLS)
@define_periodic_task(timedelta(seconds=1))
def end_expired_calls() -> None:
    transitions.end_expired_calls()
    commit_transaction()


@route_to_queue(TaskQueue.EXPORTS)
@define_periodic_task(timedelta(seconds=30))
def upload_pending_snapshots() -> None:
    snapshots.upload_pending_snapshots()


@route_to_queue(TaskQueue.EXPORTS)
@define_periodic_task(timedelta(minutes=5))
def delete_old_calls() -> None:
    retention.delete_old_calls()
    snapshots.delete_orphaned_snapshots()
