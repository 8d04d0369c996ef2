from datetime import timedelta

from kalitka.core.task_queue import define_periodic_task
from kalitka.family import service


@define_periodic_task(timedelta(hours=1))
def delete_revoked_members() -> None:
    service.delete_revoked_members()
