"""A camera's current picture and live stream."""

import re
from datetime import timedelta

from kalitka.cameras.errors import CameraOfflineError
from kalitka.cameras.models import Camera
from kalitka.cameras.shared_cache import get_or_fetch
from kalitka.core.errors import NotFoundError
from kalitka.integrations.clients import get_mediamtx_client, get_operator_client
from kalitka.integrations.mediamtx import HlsFile, MediaMtxError, MediaMtxNotFoundError
from kalitka.integrations.operator.errors import OperatorError

SNAPSHOT_LIFETIME = timedelta(seconds=10)
HLS_FILE_NAME_PATTERN = re.compile(r"[a-z0-9_]{1,80}\.(m3u8|mp4)")


def get_snapshot(camera: Camera) -> bytes:
    def fetch_snapshot() -> bytes:
        try:
            return get_operator_client(camera.operator).get_camera_snapshot(camera.external_id)
        except OperatorError:
            # The failure is cached too, or each viewer of an offline camera would ask again.
            return b""

    snapshot = get_or_fetch(f"camera-snapshot:{camera.id}", SNAPSHOT_LIFETIME, fetch_snapshot)
    if not snapshot:
        raise CameraOfflineError(f"camera_id={camera.id} has no current snapshot")
    return snapshot


def is_playlist(file_name: str) -> bool:
    return file_name.endswith(".m3u8")


def open_hls_file(camera: Camera, file_name: str) -> HlsFile:
    if not HLS_FILE_NAME_PATTERN.fullmatch(file_name):
        raise NotFoundError("file_name is not an HLS playlist or segment")
    if not camera.online:
        raise CameraOfflineError(f"The operator reports camera_id={camera.id} as offline")
    try:
        return get_mediamtx_client(camera.operator).open_hls_file(camera.stream_path, file_name)
    except MediaMtxError as error:
        if isinstance(error, MediaMtxNotFoundError) and not is_playlist(file_name):
            raise NotFoundError(f"file_name={file_name} has left the live window") from error
        raise CameraOfflineError(f"camera_id={camera.id} has no live stream") from error
