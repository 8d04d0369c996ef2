from collections.abc import Callable
from dataclasses import dataclass

from dev.simulator.schemas import AudioMeasurement

STUB_ANSWER_SDP = "v=0\r\no=- 0 0 IN IP4 127.0.0.1\r\ns=stub\r\nt=0 0\r\n"


@dataclass(frozen=True)
class MediaConnection:
    """The panel's end of one WebRTC connection."""

    answer_sdp: str
    close: Callable[[], None]
    measure_audio: Callable[[], AudioMeasurement] | None = None


# Takes an SDP offer.
MediaConnector = Callable[[str], MediaConnection]


def connect_stub_media(_offer_sdp: str) -> MediaConnection:
    """Answer any offer without opening a connection, for tests that check only signalling."""
    return MediaConnection(STUB_ANSWER_SDP, close=lambda: None)
