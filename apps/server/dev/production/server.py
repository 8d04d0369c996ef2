"""The server's production processes, with the commands of deploy/compose.yaml."""

import os
import sys
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from functools import partial

from dev.ports import LOOPBACK_HOST, allocate_port
from dev.production.infrastructure import Infrastructure
from dev.production.service import Service, is_request_successful, run_services
from kalitka.core.task_queue import TaskQueue

# CI selects an environment that has only the wheel and its production dependencies.
PRODUCTION_PYTHON = os.environ.get("KALITKA_PRODUCTION_PYTHON") or sys.executable
MIGRATE_COMMAND = "flask --app kalitka.wsgi db upgrade"
WEB_COMMAND = "gunicorn --config python:kalitka.gunicorn_config"
CELERY_COMMAND = "celery --app kalitka.worker:celery --quiet"
BEAT_COMMAND = f"{CELERY_COMMAND} beat"
WORKER_POOL_OPTIONS = {
    TaskQueue.CALLS: "--pool threads --concurrency 32",
    TaskQueue.DEFAULT: "--pool threads --concurrency 16",
    TaskQueue.EXPORTS: "--pool prefork --concurrency 2",
}


def build_worker_command(queue: TaskQueue) -> str:
    return (
        f"{CELERY_COMMAND} worker --queues {queue} {WORKER_POOL_OPTIONS[queue]}"
        " --without-gossip --without-mingle --without-heartbeat"
    )


@dataclass(frozen=True, kw_only=True)
class Server:
    """Every service except beat serves /metrics at its `url`."""

    web: Sequence[Service]
    sockets: Sequence[Service]
    media: Sequence[Service]
    workers: Mapping[TaskQueue, Service]
    beat: Service

    @property
    def services(self) -> list[Service]:
        return [*self.web, *self.sockets, *self.media, *self.workers.values(), self.beat]


@dataclass(frozen=True)
class ServiceFactory:
    """Creates unstarted services that run outside the checkout, on the interpreter `python`."""

    infrastructure: Infrastructure
    environment: Mapping[str, str]
    python: str = PRODUCTION_PYTHON

    def create_migration(self) -> Service:
        return self._create_service("migrate", MIGRATE_COMMAND)

    def create_web(self, port: int, process_count: int = 1) -> Service:
        command = f"{WEB_COMMAND} -b {LOOPBACK_HOST}:{port}"
        service = self._create_service(f"web-{port}", command, WEB_CONCURRENCY=str(process_count))
        service.url = f"http://{LOOPBACK_HOST}:{port}"
        service.is_ready = partial(is_request_successful, "GET", f"{service.url}/health/ready")
        return service

    def create_worker(self, queue: TaskQueue) -> Service:
        port = allocate_port()
        command = build_worker_command(queue)
        service = self._create_service(f"{queue}-worker", command, WORKER_METRICS_PORT=str(port))
        service.url = f"http://{LOOPBACK_HOST}:{port}"
        service.is_ready = partial(is_request_successful, "GET", f"{service.url}/metrics")
        return service

    def create_beat(self) -> Service:
        return self._create_service("beat", BEAT_COMMAND)

    def _create_service(self, name: str, command: str, **variables: str) -> Service:
        directory = self.infrastructure.directory / name
        environment = {
            **self.infrastructure.build_environment(),
            "PROMETHEUS_MULTIPROC_DIR": str(directory),
            "TMPDIR": str(directory),
            **variables,
            **self.environment,
        }
        return Service(
            directory=directory,
            command=[self.python, "-m", *command.split()],
            environment=environment,
        )


@contextmanager
def run_server(
    factory: ServiceFactory,
    *,
    web_process_count: int = 1,
    socket_process_count: int = 1,
    media_process_count: int = 1,
) -> Iterator[Server]:
    """Migrate the database, start every process and yield once all are ready."""
    factory.create_migration().run_to_completion()
    infrastructure = factory.infrastructure
    server = Server(
        web=[factory.create_web(port, web_process_count) for port in infrastructure.web_ports],
        sockets=[
            factory.create_web(port, socket_process_count) for port in infrastructure.socket_ports
        ],
        media=[
            factory.create_web(port, media_process_count) for port in infrastructure.media_ports
        ],
        workers={queue: factory.create_worker(queue) for queue in TaskQueue},
        beat=factory.create_beat(),
    )
    with run_services(server.services):
        yield server
