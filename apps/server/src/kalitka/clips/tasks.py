from datetime import timedelta

from kalitka.clips import processing, retention
from kalitka.core.task_queue import TaskQueue, define_periodic_task, route_to_queue


@define_periodic_task(timedelta(seconds=30))
def requeue_unclaimed_exports() -> None:
    processing.requeue_unclaimed_exports()


@route_to_queue(TaskQueue.EXPORTS)
@define_periodic_task(timedelta(minutes=1))
def apply_retention() -> None:
    retention.close_overdue_exports()
    retention.delete_discarded_exports()
