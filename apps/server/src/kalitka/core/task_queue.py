from collections.abc import Callable
from datetime import timedelta
from enum import StrEnum
from typing import Any, ParamSpec, TypeVar

import structlog
from celery import Celery, Signature, Task, signals
from flask import Flask
from kombu import Queue

from kalitka.core.database import run_after_commit
from kalitka.core.redis_client import REDIS_TIMEOUT_OPTIONS, get_circuit_breaker
from kalitka.core.settings import OperatorId, Settings

Parameters = ParamSpec("Parameters")
TaskT = TypeVar("TaskT", bound="Task[..., Any]")


class TaskQueue(StrEnum):
    """Each queue has its own worker, so that an export never delays a ring or a revocation."""

    CALLS = "calls"
    DEFAULT = "default"
    EXPORTS = "exports"


class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in its type stubs.
    def __call__(self, *args: object, **kwargs: object) -> object:
        # A periodic task has no request, so its own id groups its log lines.
        request_id = (self.request.headers or {}).get("request_id") or self.request.id
        structlog.contextvars.bind_contextvars(request_id=request_id, task=self.name)
        with self.app.conf["flask_app"].app_context():
            return self.run(*args, **kwargs)


celery = Celery("kalitka", task_cls=AppContextTask)
task_routes: dict[str, dict[str, str]] = {}


@signals.setup_logging.connect
def skip_celery_log_setup(**_arguments: object) -> None:
    """With a receiver on this signal, Celery keeps the entry point's log configuration."""


def configure_task_queue(app: Flask, settings: Settings) -> None:
    celery.conf.update(
        flask_app=app,
        broker_url=settings.redis_url,
        broker_transport_options={**REDIS_TIMEOUT_OPTIONS, "max_retries": 0},
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_default_queue=TaskQueue.DEFAULT.value,
        task_queues=[Queue(queue.value, routing_key=queue.value) for queue in TaskQueue],
        task_routes=task_routes,
        task_ignore_result=True,
        task_publish_retry=False,
        worker_consumer="kalitka.core.task_consumer:ReconnectingConsumer",
        worker_prefetch_multiplier=1,
    )


def enqueue_task(
    task: "Task[Parameters, Any]", *args: Parameters.args, **kwargs: Parameters.kwargs
) -> None:
    """Enqueue `task` when the current transaction commits."""
    run_after_commit(lambda: publish_task(task, *args, **kwargs))


def publish_task(
    task: "Task[Parameters, Any]", *args: Parameters.args, **kwargs: Parameters.kwargs
) -> None:
    publish_signature(task.s(*args, **kwargs))


def publish_signature(signature: "Signature[Any]", delay_seconds: float = 0) -> None:
    """Enqueue the task now or, during a short Redis outage, after it."""
    headers = {"request_id": structlog.contextvars.get_contextvars().get("request_id", "")}
    get_circuit_breaker().submit_write(
        lambda: signature.apply_async(headers=headers, countdown=delay_seconds)
    )


def route_to_queue(queue: TaskQueue) -> Callable[[TaskT], TaskT]:
    """Add the task to `task_routes`, because Celery has deprecated a task's `queue` option."""

    def register_route(task: TaskT) -> TaskT:
        task_routes[task.name] = {"queue": queue.value}
        return task

    return register_route


def define_periodic_task(interval: timedelta) -> Callable[[Callable[[], None]], "Task[[], None]"]:
    def register_task(function: Callable[[], None]) -> "Task[[], None]":
        task = celery.task(function)
        _schedule_task(task.name, task.s(), interval)
        return task

    return register_task


def define_periodic_operator_task(
    interval: timedelta,
) -> Callable[[Callable[[str], None]], "Task[[str], None]"]:
    """Schedule a separate run for each operator, so that neither waits for the other."""

    def register_task(function: Callable[[str], None]) -> "Task[[str], None]":
        task = celery.task(function)
        for operator in OperatorId:
            _schedule_task(f"{task.name}.{operator}", task.s(operator.value), interval)
        return task

    return register_task


def _schedule_task(name: str, signature: "Signature[None]", interval: timedelta) -> None:
    # Expiry keeps runs from accumulating while the worker is stopped.
    seconds = interval.total_seconds()
    celery.add_periodic_task(seconds, signature, name=name, expires=2 * seconds)
