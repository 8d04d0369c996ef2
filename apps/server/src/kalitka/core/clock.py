import math
from datetime import UTC, datetime


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_seconds_until(deadline: datetime) -> int:
    return max(0, math.ceil((deadline - get_current_time()).total_seconds()))
