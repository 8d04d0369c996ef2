from datetime import datetime, timedelta
from enum import StrEnum

MAX_PASS_DURATION = timedelta(days=7)


class WindowViolation(StrEnum):
    REVERSED = "window_reversed"
    TOO_LONG = "window_too_long"
    ENDED = "window_ended"


def find_window_violation(
    valid_from: datetime, valid_to: datetime, now: datetime
) -> WindowViolation | None:
    if valid_to <= valid_from:
        return WindowViolation.REVERSED
    if valid_to - valid_from > MAX_PASS_DURATION:
        return WindowViolation.TOO_LONG
    if valid_to <= now:
        return WindowViolation.ENDED
    return None
