"""The panel's microphone and speaker: sends a tone and measures the audio that it receives."""

import asyncio
import math
import re
import threading
from array import array
from collections import deque
from contextlib import suppress
from itertools import pairwise

import aioice.ice
from aiortc import (
    AudioStreamTrack,
    MediaStreamTrack,
    RTCConfiguration,
    RTCPeerConnection,
    RTCSessionDescription,
)
from aiortc.mediastreams import MediaStreamError
from av import AudioFrame

from dev.ports import LAN_HOST, LOOPBACK_HOST
from dev.simulator.errors import SimulatorError
from dev.simulator.media.connection import MediaConnection
from dev.simulator.schemas import AudioMeasurement
from kalitka.integrations.operator.schemas import OperatorErrorCode

PANEL_TONE_HZ = 440
TONE_AMPLITUDE = 0.1
FULL_SCALE = 32767
# Ten frames of 20 ms resolve a frequency to 5 Hz.
MEASURED_FRAME_COUNT = 10
SILENCE_LEVEL = 0.001
CANDIDATE_LINE_PATTERN = re.compile(r"^a=(candidate:|end-of-candidates).*\n", re.MULTILINE)


class ToneTrack(AudioStreamTrack):
    """Writes a sine wave into the paced, silent frames of the base class."""

    def __init__(self, frequency_hz: int) -> None:
        super().__init__()
        self._frequency_hz = frequency_hz

    async def recv(self) -> AudioFrame:
        frame = await super().recv()
        assert isinstance(frame, AudioFrame)
        first_index = frame.pts or 0
        phase_step = math.tau * self._frequency_hz / frame.sample_rate
        samples = (
            round(TONE_AMPLITUDE * FULL_SCALE * math.sin(phase_step * index))
            for index in range(first_index, first_index + frame.samples)
        )
        frame.planes[0].update(array("h", samples).tobytes())
        return frame


class AudioMeter:
    def __init__(self) -> None:
        self._frames: deque[AudioFrame] = deque(maxlen=MEASURED_FRAME_COUNT)
        self._frame_count = 0

    async def consume_track(self, track: MediaStreamTrack) -> None:
        with suppress(MediaStreamError):
            while isinstance(frame := await track.recv(), AudioFrame):
                self._frames.append(frame)
                self._frame_count += 1

    def measure_audio(self) -> AudioMeasurement:
        frames = self._frames.copy()
        samples = [sample for frame in frames for sample in _read_first_channel(frame)]
        mean_square = sum(sample * sample for sample in samples) / max(len(samples), 1)
        level = math.sqrt(mean_square) / FULL_SCALE
        frequency_hz = 0.0
        if level > SILENCE_LEVEL:
            period_count = sum(previous < 0 <= current for previous, current in pairwise(samples))
            frequency_hz = period_count * frames[0].sample_rate / len(samples)
        return AudioMeasurement(
            frame_count=self._frame_count, level=level, frequency_hz=frequency_hz
        )


class PanelAudio:
    """Runs aiortc's event loop in a thread, because the simulator's views are synchronous."""

    def __init__(self) -> None:
        # aiortc listens on every interface except loopback, and has no setting to change that.
        aioice.ice.get_host_addresses = _get_host_addresses
        self._loop = asyncio.new_event_loop()
        threading.Thread(target=self._loop.run_forever, daemon=True).start()

    def connect_peer(self, offer_sdp: str) -> MediaConnection:
        return asyncio.run_coroutine_threadsafe(self._answer_offer(offer_sdp), self._loop).result()

    async def _answer_offer(self, offer_sdp: str) -> MediaConnection:
        # An empty list disables aiortc's default public STUN server.
        connection = RTCPeerConnection(RTCConfiguration(iceServers=[]))
        meter = AudioMeter()
        connection.on("track", meter.consume_track)
        # The phone's connectivity checks reveal its address, which avoids resolving mDNS names.
        offer = RTCSessionDescription(CANDIDATE_LINE_PATTERN.sub("", offer_sdp), "offer")
        try:
            await connection.setRemoteDescription(offer)
            connection.addTrack(ToneTrack(PANEL_TONE_HZ))
            await connection.setLocalDescription()
        except Exception as error:  # aiortc has no common class for errors in an offer.
            await connection.close()
            raise SimulatorError(
                OperatorErrorCode.INVALID_REQUEST, f"The offer cannot be answered: {error!r}"
            ) from error

        def close_connection() -> None:
            asyncio.run_coroutine_threadsafe(connection.close(), self._loop)

        return MediaConnection(
            connection.localDescription.sdp, close_connection, meter.measure_audio
        )


def _get_host_addresses(use_ipv4: bool, use_ipv6: bool) -> list[str]:
    return [host for host in (LOOPBACK_HOST, LAN_HOST) if host]


def _read_first_channel(frame: AudioFrame) -> list[int]:
    channel_count = len(frame.layout.channels)
    interleaved_samples = array("h", bytes(frame.planes[0]))
    return interleaved_samples[: frame.samples * channel_count : channel_count].tolist()
