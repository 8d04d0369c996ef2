from datetime import timedelta
from uuid import UUID

from kalitka.clips import processing, retention
from kalitka.core.database import commit_transaction
from kalitka.core.task_queue import (
    TaskQueue,
    celery,
    define_periodic_task,
    enqueue_task,
    route_to_queue,
)

# Both limits end an attempt before its lease does, so two workers never hold one export.
SOFT_TIME_LIMIT = processing.LEASE_DURATION - timedelta(seconds=20)
HARD_TIME_LIMIT = processing.LEASE_DURATION - timedelta(seconds=10)


@route_to_queue(TaskQueue.EXPORTS)
@celery.task(soft_time_limit=SOFT_TIME_LIMIT.seconds, time_limit=HARD_TIME_LIMIT.seconds)
def process_export(export_id: UUID) -> None:
    processing.process_export(export_id)


@define_periodic_task(timedelta(seconds=30))
def requeue_unclaimed_exports() -> None:
    """Recover the exports whose message was lost or whose worker was killed."""
    for export_id in processing.list_unclaimed_export_ids():
        enqueue_task(process_export, export_id)
    commit_transaction()


@route_to_queue(TaskQueue.EXPORTS)
@define_periodic_task(timedelta(minutes=1))
def sweep_exports() -> None:
    retention.close_overdue_exports()
    retention.delete_discarded_exports()
