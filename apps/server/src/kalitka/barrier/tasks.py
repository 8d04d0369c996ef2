from datetime import timedelta

from kalitka.barrier import retention
from kalitka.core.task_queue import define_periodic_task


@define_periodic_task(timedelta(minutes=10))
def apply_retention() -> None:
    retention.delete_old_events()
