"""Addresses and development-only secrets that connect the server to the simulator."""

import base64
from dataclasses import dataclass, fields

from pydantic import SecretStr

from dev import ports
from kalitka.core.settings import OperatorId, OperatorSettings

MEDIAMTX_USERNAME = "kalitka"
MEDIAMTX_PASSWORD = "development-only-mediamtx-password"
HLS_SECRET = "development-only-mediamtx-hls-secret"


@dataclass(frozen=True)
class MediaMtxPorts:
    rtsp: int = ports.MEDIAMTX_RTSP_PORT
    hls: int = ports.MEDIAMTX_HLS_PORT
    webrtc: int = ports.MEDIAMTX_WEBRTC_PORT
    ice: int = ports.MEDIAMTX_ICE_PORT
    playback: int = ports.MEDIAMTX_PLAYBACK_PORT
    api: int = ports.MEDIAMTX_API_PORT


DEV_MEDIAMTX_PORTS = MediaMtxPorts()


def allocate_mediamtx_ports() -> MediaMtxPorts:
    return MediaMtxPorts(*(ports.allocate_port() for _ in fields(MediaMtxPorts)))


def get_api_token(operator: OperatorId) -> str:
    return f"development-only-operator-api-token-{operator}"


def get_webhook_secret(operator: OperatorId) -> str:
    key = f"development-only-webhook-secret-{operator}"
    return f"whsec_{base64.b64encode(key.encode()).decode()}"


def build_operator_settings(
    operator: OperatorId,
    simulator_url: str = ports.SIMULATOR_URL,
    mediamtx_ports: MediaMtxPorts = DEV_MEDIAMTX_PORTS,
) -> OperatorSettings:
    return OperatorSettings(
        api_url=f"{simulator_url}/operators/{operator}",
        api_token=SecretStr(get_api_token(operator)),
        webhook_secret=SecretStr(get_webhook_secret(operator)),
        hls_url=f"http://{ports.LOOPBACK_HOST}:{mediamtx_ports.hls}",
        playback_url=f"http://{ports.LOOPBACK_HOST}:{mediamtx_ports.playback}",
        mediamtx_username=MEDIAMTX_USERNAME,
        mediamtx_password=SecretStr(MEDIAMTX_PASSWORD),
        hls_secret=SecretStr(HLS_SECRET),
    )
