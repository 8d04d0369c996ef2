"""Work that must start at once in this process, and that no response waits for."""

from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor

import structlog
from flask import Flask, current_app

# Threads start on demand. No job waits for one, even at 50 jobs a second that each take 5 s.
MAX_THREAD_COUNT = 256

logger = structlog.get_logger()


def configure_background_executor(app: Flask) -> None:
    app.extensions["background_executor"] = ThreadPoolExecutor(MAX_THREAD_COUNT)


def run_in_background(job: Callable[[], None]) -> None:
    """Call `job` on another thread, with its own database session and the caller's log context."""
    app_context = current_app.app_context()
    log_context = structlog.contextvars.get_contextvars()

    def run_job() -> None:
        with app_context, structlog.contextvars.bound_contextvars(**log_context):
            try:
                job()
            except Exception:
                logger.exception("background_job_failed")

    current_app.extensions["background_executor"].submit(run_job)
