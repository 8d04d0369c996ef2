from datetime import timedelta

from kalitka.core.task_queue import define_periodic_task
from kalitka.webhooks import service


@define_periodic_task(timedelta(minutes=10))
def delete_expired_receipts() -> None:
    service.delete_expired_receipts()
