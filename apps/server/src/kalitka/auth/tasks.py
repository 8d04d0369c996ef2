from datetime import timedelta

from kalitka.auth import retention
from kalitka.core.task_queue import define_periodic_task


@define_periodic_task(timedelta(hours=1))
def apply_retention() -> None:
    retention.delete_expired_challenges()
