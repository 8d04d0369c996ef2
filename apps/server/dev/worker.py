"""Development entry point of the Celery workers and beat."""

from dev.wsgi import app
from kalitka.core.task_queue import celery

__all__ = ["app", "celery"]
