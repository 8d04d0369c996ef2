import threading
import time
from concurrent.futures import ThreadPoolExecutor

POLL_INTERVAL_SECONDS = 0.05


def run_in_parallel(functions):
    """Start all functions at the same moment and return their results in order."""
    barrier = threading.Barrier(len(functions))

    def call_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_after_barrier, functions))


def wait_until(get_result, timeout_seconds=30):
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was false for timeout_seconds={timeout_seconds}")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result
