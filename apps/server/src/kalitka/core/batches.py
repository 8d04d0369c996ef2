import time
from collections.abc import Iterable, Iterator
from typing import TypeVar

Item = TypeVar("Item")


def iterate_until_timeout(items: Iterable[Item], timeout_seconds: float) -> Iterator[Item]:
    """Yield the first item, and each next one only while `timeout_seconds` has not passed."""
    deadline = time.monotonic() + timeout_seconds
    for item in items:
        yield item
        if time.monotonic() >= deadline:
            return
