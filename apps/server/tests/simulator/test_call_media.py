import asyncio
from contextlib import closing

import pytest
from aiortc import AudioStreamTrack, RTCConfiguration, RTCPeerConnection, RTCSessionDescription

from dev.ports import allocate_port
from dev.simulator.errors import SimulatorError
from dev.simulator.media.panel_audio import (
    PANEL_TONE_HZ,
    SILENCE_LEVEL,
    AudioMeter,
    PanelAudio,
    ToneTrack,
)
from dev.simulator.media.whep import WhepRelay
from dev.simulator.settings import MediaMtxPorts
from kalitka.integrations.operator.schemas import OperatorErrorCode
from tests.support.concurrency import wait_until

PHONE_TONE_HZ = 880
SETTLED_FRAME_COUNT = 25


@pytest.fixture(scope="module")
def panel_audio():
    return PanelAudio()


async def exchange_audio(panel_audio, microphone_track):
    """Call the panel and return what the panel and the phone received."""
    phone = RTCPeerConnection(RTCConfiguration(iceServers=[]))
    phone_meter = AudioMeter()
    phone.on("track", phone_meter.consume_track)
    phone.addTrack(microphone_track)
    await phone.setLocalDescription()
    with closing(panel_audio.connect_peer(phone.localDescription.sdp)) as panel:
        await phone.setRemoteDescription(RTCSessionDescription(panel.answer_sdp, "answer"))

        def measure_settled_audio():
            measurements = (panel.measure_audio(), phone_meter.measure_audio())
            is_settled = all(audio.frame_count > SETTLED_FRAME_COUNT for audio in measurements)
            return measurements if is_settled else None

        try:
            return await asyncio.to_thread(wait_until, measure_settled_audio)
        finally:
            await phone.close()


def test_each_side_receives_the_others_tone(panel_audio):
    at_panel, at_phone = asyncio.run(exchange_audio(panel_audio, ToneTrack(PHONE_TONE_HZ)))

    assert at_panel.frequency_hz == pytest.approx(PHONE_TONE_HZ, abs=10)
    assert at_phone.frequency_hz == pytest.approx(PANEL_TONE_HZ, abs=10)


def test_panel_measures_silence_from_a_muted_phone(panel_audio):
    at_panel, _ = asyncio.run(exchange_audio(panel_audio, AudioStreamTrack()))

    assert at_panel.level < SILENCE_LEVEL


def test_malformed_audio_offer_is_an_invalid_request(panel_audio):
    with pytest.raises(SimulatorError) as raised:
        panel_audio.connect_peer("v=0\r\nm=audio\r\n")

    assert raised.value.code is OperatorErrorCode.INVALID_REQUEST


def test_video_is_unreachable_without_mediamtx():
    relay = WhepRelay(MediaMtxPorts(webrtc=allocate_port()))

    with closing(relay), pytest.raises(SimulatorError) as raised:
        relay.connect_peer("v=0")

    assert raised.value.code is OperatorErrorCode.DEVICE_UNREACHABLE
