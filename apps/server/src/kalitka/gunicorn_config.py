"""gunicorn settings of the production web processes. WEB_CONCURRENCY sets the process count."""

import gc
import json
import logging
from datetime import UTC, datetime

GC_THRESHOLDS = (2000, 10, 50)

wsgi_app = "kalitka.wsgi:app"
worker_class = "gevent"
# Each socket takes one connection, so the limit leaves room for HTTP beside 2,000 sockets.
worker_connections = 4000
# Longer than the proxy's timeout, so the proxy never reuses a connection that is being closed.
keepalive = 75
# Long enough for a door command to finish. Open sockets never finish by themselves.
graceful_timeout = 8
control_socket_disable = True
loglevel = "warning"


class JsonFormatter(logging.Formatter):
    """structlog imports ssl, which the master must not load before gevent patches it."""

    def format(self, record: logging.LogRecord) -> str:
        timestamp = datetime.fromtimestamp(record.created, UTC).isoformat()
        level = record.levelname.lower()
        return json.dumps({"event": super().format(record), "level": level, "timestamp": timestamp})


def on_starting(_arbiter: object) -> None:
    for handler in logging.getLogger("gunicorn.error").handlers:
        handler.setFormatter(JsonFormatter())


def post_worker_init(_worker: object) -> None:
    # A full collection pauses every request, for about 0.15 s per 1,000 sockets. Freezing excludes
    # the loaded application from it, and the higher threshold makes it rare.
    gc.collect()
    gc.freeze()
    gc.set_threshold(*GC_THRESHOLDS)
