"""JSON logs, with one line and one id for each request."""

import logging
import re
from datetime import datetime
from uuid import uuid4

import structlog
from flask import Flask, Response, g, request
from structlog.typing import Processor

from kalitka.core.clock import get_current_time

PATH_TOKEN_PATTERN = re.compile(r"(/guest/|/media/\w+/)[^/\s?]+")
# Without a level, the Socket.IO loggers also add plain-text handlers of their own.
VERBOSE_LOGGER_NAMES = (
    "socketio.server",
    "engineio.server",
    "celery.beat",
    "celery.worker.strategy",
)

logger = structlog.get_logger()


def configure_log_output(renderer: Processor, level: int = logging.INFO) -> None:
    """Send this process's structlog and standard-library records to stderr."""
    structlog.configure(
        processors=[
            structlog.stdlib.filter_by_level,
            structlog.stdlib.ProcessorFormatter.wrap_for_formatter,
        ],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.stdlib.BoundLogger,
        cache_logger_on_first_use=True,
    )
    formatter = structlog.stdlib.ProcessorFormatter(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.format_exc_info,
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            renderer,
        ]
    )
    handler = logging.StreamHandler()
    handler.setFormatter(formatter)
    logging.basicConfig(level=level, handlers=[handler], force=True)
    logging.captureWarnings(True)
    for logger_name in VERBOSE_LOGGER_NAMES:
        logging.getLogger(logger_name).setLevel(logging.WARNING)
    # httpx logs each URL at INFO level, and an APNs URL contains the device token.
    logging.getLogger("httpx").setLevel(logging.WARNING)
    # Flask-Limiter logs each exceeded key at INFO level, and a key may be a phone number.
    logging.getLogger("flask-limiter").setLevel(logging.WARNING)


def configure_request_logging(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(log_request)
    # Flask and gunicorn name the path when they log an unhandled exception.
    for logger_name in (app.name, "gunicorn.error"):
        logging.getLogger(logger_name).addFilter(redact_path_tokens)


def redact_path_tokens(record: logging.LogRecord) -> bool:
    record.msg = PATH_TOKEN_PATTERN.sub(r"\1<token>", record.getMessage())
    record.args = ()
    return True


def start_request() -> None:
    g.received_at = get_current_time()
    g.request_id = uuid4().hex
    structlog.contextvars.clear_contextvars()
    structlog.contextvars.bind_contextvars(request_id=g.request_id)


def get_request_time() -> datetime:
    received_at: datetime = g.received_at
    return received_at


def log_request(response: Response) -> Response:
    logger.info(
        "request_finished",
        method=request.method,
        # The rule is logged instead of the path, because media and guest paths contain secrets.
        route=request.url_rule.rule if request.url_rule else None,
        status=response.status_code,
        duration_ms=round((get_current_time() - get_request_time()).total_seconds() * 1000, 1),
    )
    response.headers["X-Request-Id"] = g.request_id
    return response
