"""Read-only client of an operator's MediaMTX: live HLS and the playback server."""

import shutil
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from http import HTTPStatus
from pathlib import Path
from urllib.parse import quote, urlencode

import urllib3
from pydantic import AwareDatetime, BaseModel, TypeAdapter, ValidationError

from kalitka.core.settings import OperatorSettings
from kalitka.integrations.mp4_boxes import InvalidMp4Error, list_box_types

# The playback server scans the whole archive before its first byte, which is slow on a busy host.
PLAYBACK_TIMEOUT = urllib3.Timeout(connect=2, read=45)
BLOCK_BYTES = 256 * 1024
HLS_TIMEOUT = urllib3.Timeout(connect=2, read=10)
MAX_IDLE_CONNECTION_COUNT = 100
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

    response: urllib3.BaseHTTPResponse

    def __iter__(self) -> Iterator[bytes]:
        return iter(lambda: self.response.read(BLOCK_BYTES), b"")

    def close(self) -> None:
        self.response.close()


class MediaMtxClient:
    """Uses urllib3, which needs a fraction of httpx's processor time for each request and frame."""

    def __init__(self, settings: OperatorSettings) -> None:
        self._pool = urllib3.PoolManager(maxsize=MAX_IDLE_CONNECTION_COUNT, retries=False)
        self._hls_url = settings.hls_url
        # Without this secret MediaMTX binds each HLS session to a cookie and an IP address.
        self._hls_headers = {"Authorization": f"Bearer {settings.hls_secret.get_secret_value()}"}
        self._playback_url = settings.playback_url
        login = f"{settings.mediamtx_username}:{settings.mediamtx_password.get_secret_value()}"
        self._playback_headers = urllib3.make_headers(basic_auth=login, basic_auth_encoding="utf-8")

    def open_hls_file(self, stream_path: str, file_name: str) -> HlsFile:
        url = self._hls_url + quote(f"/{stream_path}/{file_name}")
        with self._translate_errors(stream_path):
            return HlsFile(self._open_url(url, self._hls_headers, HLS_TIMEOUT))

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
                shutil.copyfileobj(response, output_file, BLOCK_BYTES)
            # After a read error of its own, MediaMTX ends the response as if it were complete.
            if b"mdat" not in list_box_types(output_path):
                raise InvalidMp4Error("The file has no mdat box")

    @contextmanager
    def _open_playback(
        self, endpoint: str, stream_path: str, parameters: Mapping[str, str]
    ) -> Iterator[urllib3.BaseHTTPResponse]:
        url = f"{self._playback_url}/{endpoint}?{urlencode({'path': stream_path, **parameters})}"
        with (
            self._translate_errors(stream_path),
            self._open_url(url, self._playback_headers, PLAYBACK_TIMEOUT) as response,
        ):
            yield response

    def _open_url(
        self, url: str, headers: Mapping[str, str], timeout: urllib3.Timeout
    ) -> urllib3.BaseHTTPResponse:
        response = self._pool.urlopen(
            "GET", url, redirect=False, headers=headers, timeout=timeout, preload_content=False
        )
        if response.status != HTTPStatus.OK:
            response.close()
            is_missing = response.status in NOT_FOUND_STATUSES
            error_type = MediaMtxNotFoundError if is_missing else MediaMtxError
            raise error_type(f"MediaMTX answered status={response.status} for url={url}")
        return response

    @contextmanager
    def _translate_errors(self, stream_path: str) -> Iterator[None]:
        try:
            yield
        except (urllib3.exceptions.HTTPError, OSError, ValidationError, InvalidMp4Error) as error:
            # After a lost host or VPN, every other idle connection would fail in turn.
            self._pool.clear()
            raise MediaMtxError(
                f"MediaMTX request for path={stream_path} failed: {error}"
            ) from error
