from datetime import timedelta

from kalitka.core.settings import OperatorId
from kalitka.core.task_queue import define_periodic_operator_task, define_periodic_task
from kalitka.credentials import delivery, retention


@define_periodic_operator_task(timedelta(seconds=5))
def resend_credentials(operator: str) -> None:
    delivery.send_unconfirmed_credentials(OperatorId(operator))


@define_periodic_task(timedelta(minutes=10))
def apply_retention() -> None:
    retention.delete_revoked_credentials()
    retention.revoke_expired_credentials()
