"""The control route that writes recordings whose frames show their own time."""

from pathlib import Path
from uuid import uuid4

from flask import Blueprint, Response

from dev.recordings.timecode import write_timecode_recording
from dev.simulator.contracts import queue_change_event
from dev.simulator.media.footage import TIMECODE_PATH_PREFIX
from dev.simulator.routes.context import build_response, get_simulator, parse_body
from dev.simulator.schemas import RecordingRequest


def create_recordings_blueprint(recordings_directory: Path) -> Blueprint:
    blueprint = Blueprint("recordings", __name__, url_prefix="/control")

    @blueprint.post("/recordings")
    def create_recording() -> Response:
        """Give the flat's personal camera its own archive, and add one recording to it."""
        body = parse_body(RecordingRequest)
        with get_simulator().lock_state(persist=True) as state:
            contract = state.get_contract(body.contract_no)
            camera = state.get_camera(contract, "living-room")
            if not camera.stream_path.startswith(TIMECODE_PATH_PREFIX):
                # The server caches ranges by path, and contract numbers repeat after a reset.
                camera.stream_path = f"{TIMECODE_PATH_PREFIX}{uuid4().hex}"
            queue_change_event(state, contract)
        duration_seconds = round((body.end - body.start).total_seconds())
        write_timecode_recording(
            recordings_directory / camera.stream_path, body.start, duration_seconds
        )
        return build_response()

    return blueprint
