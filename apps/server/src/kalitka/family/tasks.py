from datetime import timedelta

from kalitka.core.task_queue import define_periodic_task
from kalitka.family import retention


@define_periodic_task(timedelta(hours=1))
def apply_retention() -> None:
    retention.delete_revoked_members()
