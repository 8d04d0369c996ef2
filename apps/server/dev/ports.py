"""Ports and addresses of the development stack.

KALITKA_PORT_OFFSET shifts every port, so that several stacks can run on one machine.
KALITKA_LAN_HOST, this machine's LAN address, exposes the server and call media to a phone.
"""

import itertools
import os
import random
import socket
from contextlib import suppress

PORT_OFFSET = int(os.environ.get("KALITKA_PORT_OFFSET") or 0)

SERVER_PORT = 8000 + PORT_OFFSET
SMTP_PORT = 8025 + PORT_OFFSET
S3_PORT = 8030 + PORT_OFFSET
MEDIAMTX_RTSP_PORT = 8054 + PORT_OFFSET
MEDIAMTX_HLS_PORT = 8055 + PORT_OFFSET
MEDIAMTX_WEBRTC_PORT = 8056 + PORT_OFFSET
MEDIAMTX_ICE_PORT = 8057 + PORT_OFFSET
MEDIAMTX_PLAYBACK_PORT = 8058 + PORT_OFFSET
MEDIAMTX_API_PORT = 8059 + PORT_OFFSET
METRO_PORT = 8081 + PORT_OFFSET
PREVIEW_PORT = 8082 + PORT_OFFSET
SIMULATOR_PORT = 8090 + PORT_OFFSET

TCP_PORTS = (
    SERVER_PORT,
    SMTP_PORT,
    S3_PORT,
    MEDIAMTX_RTSP_PORT,
    MEDIAMTX_HLS_PORT,
    MEDIAMTX_WEBRTC_PORT,
    MEDIAMTX_PLAYBACK_PORT,
    MEDIAMTX_API_PORT,
    METRO_PORT,
    PREVIEW_PORT,
    SIMULATOR_PORT,
)

LOOPBACK_HOST = "127.0.0.1"
LAN_HOST = os.environ.get("KALITKA_LAN_HOST") or None
# Only listeners that a phone connects to bind to this address; the others stay on loopback.
PUBLIC_BIND_HOST = "0.0.0.0" if LAN_HOST else LOOPBACK_HOST

SERVER_URL = f"http://{LOOPBACK_HOST}:{SERVER_PORT}"
PUBLIC_SERVER_URL = f"http://{LAN_HOST or 'localhost'}:{SERVER_PORT}"
SIMULATOR_URL = f"http://{LOOPBACK_HOST}:{SIMULATOR_PORT}"
S3_URL = f"http://{LOOPBACK_HOST}:{S3_PORT}"
PREVIEW_ORIGINS = [f"http://{host}:{PREVIEW_PORT}" for host in ("localhost", LOOPBACK_HOST)]


# Below the ephemeral range, so that no outgoing connection takes a port before its server binds.
candidate_ports = itertools.count(random.randrange(28_000, 32_000))


def allocate_port() -> int:
    while True:
        port = next(candidate_ports)
        with suppress(OSError), socket.create_server((LOOPBACK_HOST, port)):
            return port
