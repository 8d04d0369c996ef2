"""Read-only client of an operator's MediaMTX: live HLS and the playback server."""

import shutil
from base64 import b64encode
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from http import HTTPStatus
from http.client import HTTPException, HTTPResponse
from pathlib import Path
from urllib.error import HTTPError
from urllib.parse import quote, urlencode
from urllib.request import Request, urlopen

import httpx
from pydantic import AwareDatetime, BaseModel, TypeAdapter, ValidationError

from kalitka.core.settings import OperatorSettings
from kalitka.integrations.mp4_boxes import InvalidMp4Error, list_box_types

# The playback server scans the whole archive before its first byte, which is slow on a busy host.
PLAYBACK_TIMEOUT_SECONDS = 45
DOWNLOAD_BLOCK_BYTES = 1024 * 1024
HLS_TIMEOUT = httpx.Timeout(10, connect=2, pool=2)
HLS_LIMITS = httpx.Limits(max_connections=500, max_keepalive_connections=100)
# MediaMTX answers 400 when the path's recording directory does not exist yet.
NOT_FOUND_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND}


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


recording_list_adapter = TypeAdapter(list[Recording])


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
            timeout=HLS_TIMEOUT,
            limits=HLS_LIMITS,
        )
        self._playback_url = settings.playback_url
        login = f"{settings.mediamtx_username}:{settings.mediamtx_password.get_secret_value()}"
        self._playback_authorization = f"Basic {b64encode(login.encode()).decode()}"

    def open_hls_file(self, stream_path: str, file_name: str) -> HlsFile:
        request = self._hls_client.build_request("GET", quote(f"/{stream_path}/{file_name}"))
        with _translate_errors(stream_path):
            response = self._hls_client.send(request, stream=True)
        if not response.is_success:
            response.close()
            raise _build_status_error(stream_path, response.status_code)
        return HlsFile(response)

    def list_recordings(self, stream_path: str, start: datetime, end: datetime) -> list[Recording]:
        """Return the recordings between `start` and `end`, in ascending order."""
        parameters = {"start": start.isoformat(), "end": end.isoformat()}
        try:
            with self._open_playback("list", stream_path, parameters) as response:
                return recording_list_adapter.validate_json(response.read())
        except MediaMtxNotFoundError:
            return []

    def download_recording(
        self, stream_path: str, start: datetime, end: datetime, output_path: Path
    ) -> None:
        """Write an MP4 file. MediaMTX stops silently at a gap: stay inside one `Recording`."""
        parameters = {
            "start": start.isoformat(),
            "duration": f"{(end - start).total_seconds():.6f}",
            "format": "mp4",
        }
        with self._open_playback("get", stream_path, parameters) as response:
            with output_path.open("wb") as output_file:
                shutil.copyfileobj(response, output_file, DOWNLOAD_BLOCK_BYTES)
            # After a read error of its own, MediaMTX ends the response as if it were complete.
            if b"mdat" not in list_box_types(output_path):
                raise InvalidMp4Error("The file has no mdat box")

    @contextmanager
    def _open_playback(
        self, endpoint: str, stream_path: str, parameters: Mapping[str, str]
    ) -> Iterator[HTTPResponse]:
        # MediaMTX sends one HTTP chunk per frame, which urllib parses much faster than httpx.
        query = urlencode({"path": stream_path, **parameters})
        request = Request(f"{self._playback_url}/{endpoint}?{query}")
        request.add_unredirected_header("Authorization", self._playback_authorization)
        with (
            _translate_errors(stream_path),
            urlopen(request, timeout=PLAYBACK_TIMEOUT_SECONDS) as response,
        ):
            yield response


def _build_status_error(stream_path: str, status: int) -> MediaMtxError:
    error_type = MediaMtxNotFoundError if status in NOT_FOUND_STATUSES else MediaMtxError
    return error_type(f"MediaMTX answered status={status} for path={stream_path}")


@contextmanager
def _translate_errors(stream_path: str) -> Iterator[None]:
    try:
        yield
    except HTTPError as error:
        error.close()
        raise _build_status_error(stream_path, error.code) from error
    except (httpx.HTTPError, HTTPException, OSError, ValidationError, InvalidMp4Error) as error:
        raise MediaMtxError(f"MediaMTX request for path={stream_path} failed: {error}") from error
