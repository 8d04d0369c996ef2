"""Production entry point of the Celery workers and beat."""

from kalitka.core.task_queue import celery
from kalitka.wsgi import app

__all__ = ["app", "celery"]
