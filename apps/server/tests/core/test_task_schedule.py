import pytest

from kalitka.core.task_queue import celery


@pytest.mark.parametrize(
    ("task_name", "max_interval_seconds"),
    [
        ("kalitka.calls.tasks.end_expired_calls", 1),
        ("kalitka.clips.tasks.requeue_unclaimed_exports", 60),
        ("kalitka.clips.tasks.apply_retention", 60),
        ("kalitka.faces.tasks.fail_overdue_enrolments", 10),
        ("kalitka.passes.tasks.expire_passes", 10),
    ],
)
def test_deadline_task_runs_often_enough(app, task_name, max_interval_seconds):
    assert celery.conf.beat_schedule[task_name]["schedule"] <= max_interval_seconds
