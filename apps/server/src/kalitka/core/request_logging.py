"""One log line and one id for each request."""

import logging
import re
from datetime import datetime
from uuid import uuid4

import structlog
from flask import Flask, Response, g, request

from kalitka.core.clock import get_current_time

PATH_TOKEN_PATTERN = re.compile(r"(/guest/|/media/\w+/)[^/\s?]+")

logger = structlog.get_logger()


def configure_request_logging(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_log_request)
    # Flask and gunicorn name the path when they log an unhandled exception.
    for logger_name in (app.name, "gunicorn.error"):
        logging.getLogger(logger_name).addFilter(_redact_path_tokens)


def _redact_path_tokens(record: logging.LogRecord) -> bool:
    record.msg = PATH_TOKEN_PATTERN.sub(r"\1<token>", record.getMessage())
    record.args = ()
    return True


def _start_request() -> None:
    g.received_at = get_current_time()
    g.request_id = uuid4().hex
    structlog.contextvars.clear_contextvars()
    structlog.contextvars.bind_contextvars(request_id=g.request_id)


def get_request_time() -> datetime:
    received_at: datetime = g.received_at
    return received_at


def _log_request(response: Response) -> Response:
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
