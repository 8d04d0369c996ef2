"""Read-only client of an operator's MediaMTX: live HLS and the playback server."""

from collections.abc import Iterator
from contextlib import closing, contextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from http import HTTPStatus
from pathlib import Path
from urllib.parse import quote

import httpx
from pydantic import AwareDatetime, BaseModel, TypeAdapter, ValidationError

from kalitka.core.settings import OperatorSettings

TIMEOUT = httpx.Timeout(10, connect=2, pool=2)
LIMITS = httpx.Limits(max_connections=500, max_keepalive_connections=100)
# MediaMTX answers 400 when the path's recording directory does not exist yet.
NO_RECORDING_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND}


class MediaMtxError(Exception):
    """MediaMTX is unreachable, refused the request or sent a malformed reply."""


class MediaMtxNotFoundError(MediaMtxError):
    """The path has no such live stream, segment or recording."""


class Recording(BaseModel):
    """A span that MediaMTX can serve as one file."""

    start: AwareDatetime
    duration: timedelta

    @property
    def end(self) -> datetime:
        return self.start + self.duration


RECORDING_LIST = TypeAdapter(list[Recording])


@dataclass(frozen=True)
class HlsFile:
    """An open response. It is a WSGI iterable, so the web server closes it."""

    response: httpx.Response

    def __iter__(self) -> Iterator[bytes]:
        return self.response.iter_bytes()

    def close(self) -> None:
        self.response.close()


class MediaMtxClient:
    def __init__(self, settings: OperatorSettings) -> None:
        self._hls_client = httpx.Client(
            base_url=settings.hls_url,
            # Without this secret MediaMTX binds each HLS session to a cookie and an IP address.
            headers={"Authorization": f"Bearer {settings.hls_secret.get_secret_value()}"},
            timeout=TIMEOUT,
            limits=LIMITS,
        )
        self._playback_client = httpx.Client(
            base_url=settings.playback_url,
            auth=(settings.mediamtx_username, settings.mediamtx_password.get_secret_value()),
            timeout=TIMEOUT,
            limits=LIMITS,
        )

    def open_hls_file(self, stream_path: str, file_name: str) -> HlsFile:
        request = self._hls_client.build_request("GET", quote(f"/{stream_path}/{file_name}"))
        with _translate_errors(stream_path):
            response = self._hls_client.send(request, stream=True)
            if not response.is_success:
                with closing(response):
                    response.raise_for_status()
        return HlsFile(response)

    def list_recordings(self, stream_path: str, start: datetime, end: datetime) -> list[Recording]:
        """Return the recordings between `start` and `end`, in ascending order."""
        parameters = {"path": stream_path, "start": start.isoformat(), "end": end.isoformat()}
        with _translate_errors(stream_path):
            response = self._playback_client.get("/list", params=parameters)
            if response.status_code in NO_RECORDING_STATUSES:
                return []
            return RECORDING_LIST.validate_json(response.raise_for_status().content)

    def download_recording(
        self, stream_path: str, start: datetime, end: datetime, output_path: Path
    ) -> None:
        """Write an MP4 file. MediaMTX stops silently at a gap: stay inside one `Recording`."""
        parameters = {
            "path": stream_path,
            "start": start.isoformat(),
            "duration": f"{(end - start).total_seconds():.6f}",
            "format": "mp4",
        }
        with (
            _translate_errors(stream_path),
            self._playback_client.stream("GET", "/get", params=parameters) as response,
            output_path.open("wb") as output_file,
        ):
            output_file.writelines(response.raise_for_status().iter_bytes())


@contextmanager
def _translate_errors(stream_path: str) -> Iterator[None]:
    # The messages omit the URL, because an operator's address must not reach a phone.
    try:
        yield
    except httpx.HTTPStatusError as error:
        status = error.response.status_code
        error_type = MediaMtxNotFoundError if status == HTTPStatus.NOT_FOUND else MediaMtxError
        raise error_type(f"MediaMTX answered status={status} for path={stream_path}") from error
    except (httpx.HTTPError, ValidationError) as error:
        message = f"MediaMTX request for path={stream_path} raised {type(error).__name__}"
        raise MediaMtxError(message) from error
