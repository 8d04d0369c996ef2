import logging

import structlog
from structlog.typing import Processor

VERBOSE_LOGGER_NAMES = (
    "celery.beat",
    "celery.worker.strategy",
    # Without a level, these two also add plain-text handlers of their own.
    "engineio.server",
    "socketio.server",
    # It logs each exceeded key at INFO level, and a key may be a phone number.
    "flask-limiter",
    # It logs each URL at INFO level, and an APNs URL contains the device token.
    "httpx",
)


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
