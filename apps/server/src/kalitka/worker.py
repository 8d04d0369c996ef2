"""Production entry point of the Celery workers and beat."""

from celery import signals
from prometheus_client import start_http_server

from kalitka.core.metrics import create_registry
from kalitka.core.task_queue import celery
from kalitka.wsgi import app, settings

__all__ = ["app", "celery"]


@signals.worker_ready.connect
def serve_metrics(**_arguments: object) -> None:
    if settings.worker_metrics_port:
        start_http_server(
            settings.worker_metrics_port, settings.worker_metrics_host, create_registry()
        )
