from flask import Flask, current_app
from redis import Redis

from kalitka.core.circuit_breaker import RedisCircuitBreaker
from kalitka.core.settings import Settings

# Without timeouts, an unresponsive Redis blocks every request that uses it.
REDIS_TIMEOUT_OPTIONS = {"socket_timeout": 0.5, "socket_connect_timeout": 0.5}


def configure_redis(app: Flask, settings: Settings) -> None:
    client = Redis.from_url(settings.redis_url, **REDIS_TIMEOUT_OPTIONS)
    app.extensions["redis"] = client
    app.extensions["redis_circuit_breaker"] = RedisCircuitBreaker(client)


def get_redis() -> Redis:
    client: Redis = current_app.extensions["redis"]
    return client


def get_circuit_breaker() -> RedisCircuitBreaker:
    """Every Redis command of a request or a task goes through it."""
    circuit_breaker: RedisCircuitBreaker = current_app.extensions["redis_circuit_breaker"]
    return circuit_breaker
