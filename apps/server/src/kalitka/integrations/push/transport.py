"""HTTP handling that APNs and FCM share."""

from collections.abc import Mapping
from http import HTTPStatus

import httpx

from kalitka.integrations.push.sender import PushUnavailableError

REQUEST_TIMEOUT_SECONDS = 5
# httpx drops an idle connection after 5 s by default, which adds a TLS handshake to most rings.
CONNECTION_LIMITS = httpx.Limits(keepalive_expiry=240)


def post_push(
    client: httpx.Client, path: str, headers: Mapping[str, str], payload: Mapping[str, object]
) -> httpx.Response:
    """Post `payload` as JSON; raise `PushUnavailableError` if the failure is transient."""
    host = client.base_url.host
    try:
        response = client.post(path, headers=headers, json=payload)
    except httpx.RequestError as error:
        raise PushUnavailableError(f"host={host} request failed: {error!r}") from error
    if response.status_code == HTTPStatus.TOO_MANY_REQUESTS or response.is_server_error:
        retry_after = response.headers.get("Retry-After", "")
        raise PushUnavailableError(
            f"host={host} status={response.status_code}",
            retry_after_seconds=int(retry_after) if retry_after.isdecimal() else None,
        )
    return response
