from datetime import timedelta

from flask import Response

RECORDED_MEDIA_MAX_AGE = timedelta(days=1)


def allow_private_caching(response: Response, max_age: timedelta) -> Response:
    """Let the phone cache `response`. A shared cache would bypass the access check."""
    response.headers["Cache-Control"] = f"private, max-age={max_age.total_seconds():.0f}"
    return response
