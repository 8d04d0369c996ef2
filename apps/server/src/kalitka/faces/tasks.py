from datetime import timedelta

from kalitka.core.database import commit_transaction
from kalitka.core.task_queue import define_periodic_task
from kalitka.faces import transitions


@define_periodic_task(timedelta(seconds=5))
def fail_overdue_enrolments() -> None:
    transitions.fail_overdue_enrolments()
    commit_transaction()
