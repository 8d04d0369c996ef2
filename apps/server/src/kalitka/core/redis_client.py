from flask import Flask, current_app
from redis import Redis

from kalitka.core.settings import Settings

# Without timeouts, an unresponsive Redis blocks every request that uses it.
REDIS_TIMEOUT_OPTIONS = {"socket_timeout": 0.5, "socket_connect_timeout": 0.5}


def configure_redis(app: Flask, settings: Settings) -> None:
    app.extensions["redis"] = Redis.from_url(settings.redis_url, **REDIS_TIMEOUT_OPTIONS)


def get_redis() -> Redis:
    client: Redis = current_app.extensions["redis"]
    return client
