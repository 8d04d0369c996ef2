from datetime import timedelta

from kalitka.auth import challenges
from kalitka.core.task_queue import define_periodic_task


@define_periodic_task(timedelta(hours=1))
def delete_expired_challenges() -> None:
    challenges.delete_expired_challenges()
