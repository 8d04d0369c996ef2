"""The panel's video: relays an offer to MediaMTX's WHEP endpoint."""

from contextlib import suppress

import httpx

from dev.ports import LOOPBACK_HOST
from dev.simulator.errors import SimulatorError
from dev.simulator.media.connection import MediaConnection
from dev.simulator.media.footage import PANEL_STREAM_PATH
from dev.simulator.settings import MediaMtxPorts
from kalitka.integrations.operator.schemas import OperatorErrorCode

TIMEOUT_SECONDS = 3


class WhepRelay:
    def __init__(self, ports: MediaMtxPorts) -> None:
        self._http = httpx.Client(
            base_url=f"http://{LOOPBACK_HOST}:{ports.webrtc}", timeout=TIMEOUT_SECONDS
        )

    def connect_peer(self, offer_sdp: str) -> MediaConnection:
        try:
            response = self._http.post(
                f"/{PANEL_STREAM_PATH}/whep",
                content=offer_sdp,
                headers={"Content-Type": "application/sdp"},
            )
            if response.status_code == httpx.codes.BAD_REQUEST:
                raise SimulatorError(OperatorErrorCode.INVALID_REQUEST, response.text)
            session_path = response.raise_for_status().headers["Location"]
        except httpx.HTTPError as error:
            raise SimulatorError(
                OperatorErrorCode.DEVICE_UNREACHABLE, f"WHEP request failed: {error!r}"
            ) from error
        return MediaConnection(response.text, close=lambda: self._delete_session(session_path))

    def close(self) -> None:
        self._http.close()

    def _delete_session(self, session_path: str) -> None:
        # A stopped MediaMTX has no session left to delete.
        with suppress(httpx.TransportError):
            self._http.delete(session_path)
