from datetime import timedelta

from kalitka.core.task_queue import define_periodic_task
from kalitka.passes import service


@define_periodic_task(timedelta(seconds=5))
def expire_passes() -> None:
    service.expire_passes()
