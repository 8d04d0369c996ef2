from concurrent.futures import ThreadPoolExecutor

import pytest
import structlog
from structlog.testing import capture_logs

from kalitka.core.background import run_in_background


@pytest.fixture
def run_on_thread(app, monkeypatch):
    def run_to_completion(job):
        with ThreadPoolExecutor() as executor, app.app_context():
            monkeypatch.setitem(app.extensions, "background_executor", executor)
            run_in_background(job)

    return run_to_completion


def test_job_logs_with_the_callers_request_id(run_on_thread):
    log_context = {}

    with structlog.contextvars.bound_contextvars(request_id="request-1"):
        run_on_thread(lambda: log_context.update(structlog.contextvars.get_contextvars()))

    assert log_context["request_id"] == "request-1"


def test_failed_job_is_logged(run_on_thread):
    with capture_logs() as records:
        run_on_thread(lambda: 1 / 0)

    assert [record["event"] for record in records] == ["background_job_failed"]
