from datetime import timedelta

from kalitka.core.task_queue import define_periodic_task
from kalitka.door_log import retention


@define_periodic_task(timedelta(minutes=10))
def apply_retention() -> None:
    retention.delete_old_openings()
