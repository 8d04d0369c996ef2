from collections.abc import Callable
from typing import TypeVar

from limits.storage import MemoryStorage, RedisStorage, Storage
from redis import Redis, RedisError

from kalitka.core.circuit_breaker import RedisCircuitBreaker

FALLBACK_STORAGE_SCHEME = "redis-with-fallback"

ResultT = TypeVar("ResultT")


class FallbackStorage(Storage):
    """Counts in Redis, and in this process's memory during an outage, so limits never fail open.

    Flask-Limiter's own fallback covers only the first request that sees the outage, and fails the
    concurrent ones with status 500.
    """

    STORAGE_SCHEME = [FALLBACK_STORAGE_SCHEME]  # noqa: RUF012  # The base class has no ClassVar.

    def __init__(self, uri: str, *, client: Redis, circuit_breaker: RedisCircuitBreaker) -> None:
        super().__init__(uri)
        self._redis_storage = RedisStorage(uri, connection_pool=client.connection_pool)
        self._memory_storage = MemoryStorage()
        self._circuit_breaker = circuit_breaker

    @property
    def base_exceptions(self) -> type[Exception]:
        return RedisError

    def incr(self, key: str, expiry: int, amount: int = 1) -> int:
        return self._run_with_fallback(lambda storage: storage.incr(key, expiry, amount))

    def get(self, key: str) -> int:
        return self._run_with_fallback(lambda storage: storage.get(key))

    def get_expiry(self, key: str) -> float:
        return self._run_with_fallback(lambda storage: storage.get_expiry(key))

    def check(self) -> bool:
        return True

    def reset(self) -> int | None:
        return self._run_with_fallback(lambda storage: storage.reset())

    def clear(self, key: str) -> None:
        self._run_with_fallback(lambda storage: storage.clear(key))

    def _run_with_fallback(self, operation: Callable[[Storage], ResultT]) -> ResultT:
        try:
            with self._circuit_breaker.guard_commands():
                return operation(self._redis_storage)
        except RedisError:
            return operation(self._memory_storage)
