from datetime import timedelta

from kalitka.barrier import service
from kalitka.core.task_queue import define_periodic_task


@define_periodic_task(timedelta(minutes=10))
def delete_old_events() -> None:
    service.delete_old_events()
