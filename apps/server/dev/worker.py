"""Development entry point of the Celery workers and beat."""

import warnings

from celery.exceptions import SecurityWarning

from dev.wsgi import app
from kalitka.core.task_queue import celery

__all__ = ["app", "celery"]

# Development containers commonly run as root.
warnings.filterwarnings("ignore", ".*superuser privileges", SecurityWarning)
