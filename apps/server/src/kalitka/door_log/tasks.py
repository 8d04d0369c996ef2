from datetime import timedelta

from kalitka.core.task_queue import define_periodic_task
from kalitka.door_log import service


@define_periodic_task(timedelta(minutes=10))
def delete_old_openings() -> None:
    service.delete_old_openings()
