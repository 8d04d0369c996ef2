from datetime import timedelta

from kalitka.core.settings import OperatorId
from kalitka.core.task_queue import define_periodic_operator_task, define_periodic_task
from kalitka.households import contract_changes, sessions


@define_periodic_operator_task(timedelta(seconds=15))
def apply_contract_changes(operator: str) -> None:
    contract_changes.apply_pending_changes(OperatorId(operator))


@define_periodic_task(timedelta(hours=1))
def revoke_excess_sessions() -> None:
    sessions.revoke_excess_sessions()
