from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from kalitka.core.redis_client import REDIS_TIMEOUT_OPTIONS
from kalitka.core.settings import Settings

# While Redis is down, each process counts in its own memory, so limits never fail open.
limiter = Limiter(get_remote_address, in_memory_fallback_enabled=True)


def configure_rate_limits(app: Flask, settings: Settings) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = settings.redis_url
    app.config["RATELIMIT_STORAGE_OPTIONS"] = REDIS_TIMEOUT_OPTIONS
    limiter.init_app(app)
