"""Runs a real MediaMTX, configured as an operator would configure it."""

import json
import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from subprocess import Popen

from dev.ports import LAN_HOST, LOOPBACK_HOST, PUBLIC_BIND_HOST
from dev.processes import run_process, wait_for_port
from dev.recordings.segments import SEGMENT_DURATION
from dev.simulator.media.footage import TIMECODE_PATH_PREFIX
from dev.simulator.settings import HLS_SECRET, MEDIAMTX_PASSWORD, MEDIAMTX_USERNAME, MediaMtxPorts

VIDEO_PROGRAMS = ("mediamtx", "ffmpeg")
PUBLISHER_USERNAME = "publisher"
PUBLISHER_PASSWORD = "development-only-publisher-password"
RECORDINGS_DIRECTORY_NAME = "recordings"


def find_missing_video_programs() -> list[str]:
    return [program for program in VIDEO_PROGRAMS if shutil.which(program) is None]


def get_publish_url(ports: MediaMtxPorts, stream_path: str) -> str:
    authority = f"{PUBLISHER_USERNAME}:{PUBLISHER_PASSWORD}@{LOOPBACK_HOST}:{ports.rtsp}"
    return f"rtsp://{authority}/{stream_path}"


@contextmanager
def run_mediamtx(directory: Path, ports: MediaMtxPorts) -> Iterator[Popen[bytes]]:
    """Run MediaMTX with its configuration and recordings in `directory`; yield once it listens."""
    directory.mkdir(parents=True, exist_ok=True)
    configuration_path = directory / "mediamtx.yml"
    # JSON is a subset of YAML.
    configuration_path.write_text(json.dumps(_build_configuration(ports), indent=2))
    # MediaMTX before 1.18 rejects these keys in its file and ignores them in the environment.
    environment = {**os.environ, "MTX_HLSCDNSECRET": HLS_SECRET, "MTX_MOQ": "no"}
    with run_process(["mediamtx", configuration_path.name], directory, environment) as process:
        # The API listener is the last one that MediaMTX opens.
        wait_for_port(process, ports.api)
        yield process


def _build_configuration(ports: MediaMtxPorts) -> dict[str, object]:
    return {
        "logLevel": "error",
        "authInternalUsers": [
            # MediaMTX before 1.18 has no HLS secret, so it admits the server by address.
            {"user": "any", "ips": [LOOPBACK_HOST], "permissions": [{"action": "read"}]},
            {
                "user": MEDIAMTX_USERNAME,
                "pass": MEDIAMTX_PASSWORD,
                "permissions": [{"action": "playback"}],
            },
            {
                "user": PUBLISHER_USERNAME,
                "pass": PUBLISHER_PASSWORD,
                "permissions": [{"action": "publish"}, {"action": "api"}],
            },
        ],
        "api": True,
        "apiAddress": f"{LOOPBACK_HOST}:{ports.api}",
        "playback": True,
        "playbackAddress": f"{LOOPBACK_HOST}:{ports.playback}",
        "rtspAddress": f"{LOOPBACK_HOST}:{ports.rtsp}",
        "rtspTransports": ["tcp"],
        "rtmp": False,
        "srt": False,
        "hlsAddress": f"{LOOPBACK_HOST}:{ports.hls}",
        # Without it, the first viewer of a camera waits for several segments to be muxed.
        "hlsAlwaysRemux": True,
        # The low-latency variant needs HTTPS on Apple devices.
        "hlsVariant": "fmp4",
        # The default of 7 one-second segments expires before a slow client has fetched them.
        "hlsSegmentCount": 30,
        "webrtcAddress": f"{LOOPBACK_HOST}:{ports.webrtc}",
        "webrtcLocalUDPAddress": f"{PUBLIC_BIND_HOST}:{ports.ice}",
        "webrtcIPsFromInterfaces": False,
        "webrtcAdditionalHosts": [host for host in (LOOPBACK_HOST, LAN_HOST) if host],
        "pathDefaults": {
            "record": True,
            "recordPath": f"./{RECORDINGS_DIRECTORY_NAME}/%path/%s-%f",
            "recordSegmentDuration": f"{SEGMENT_DURATION.seconds}s",
            "recordDeleteAfter": "0s",
        },
        "paths": {
            # These paths have a generated archive, and relay a footage loop as their live stream.
            f"~^{TIMECODE_PATH_PREFIX}": {
                "source": f"rtsp://{LOOPBACK_HOST}:{ports.rtsp}/living-room",
                "sourceOnDemand": True,
                "rtspTransport": "tcp",
                "record": False,
            },
            "all_others": {},
        },
    }
