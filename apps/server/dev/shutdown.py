import signal
from threading import Event


def create_shutdown_event() -> Event:
    """Return an event that is set by Ctrl+C, by SIGTERM or by closing the terminal."""
    shutdown_event = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM, signal.SIGHUP):
        signal.signal(signal_number, lambda *_: shutdown_event.set())
    return shutdown_event
