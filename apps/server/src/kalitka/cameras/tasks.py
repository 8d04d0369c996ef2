from datetime import timedelta

from kalitka.cameras import retention
from kalitka.core.task_queue import TaskQueue, define_periodic_task, route_to_queue


@route_to_queue(TaskQueue.EXPORTS)
@define_periodic_task(timedelta(minutes=5))
def apply_retention() -> None:
    retention.delete_expired_events()
    retention.delete_unlinked_camera_events()
