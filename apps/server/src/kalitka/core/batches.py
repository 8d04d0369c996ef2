import time
from collections.abc import Iterable, Iterator
from typing import TypeVar

ItemT = TypeVar("ItemT")


def iterate_until_timeout(items: Iterable[ItemT], timeout_seconds: float) -> Iterator[ItemT]:
    """Yield the first item, and each next one only while `timeout_seconds` has not passed."""
    deadline = time.monotonic() + timeout_seconds
    for item in items:
        yield item
        if time.monotonic() >= deadline:
            return
