"""A week of detections, sent as back-dated webhooks so that the server stores the thumbnails."""

from datetime import timedelta
from random import Random
from zoneinfo import ZoneInfo

from dev.seed.households import Household
from dev.simulator.control_client import SimulatorControlClient
from dev.simulator.media.archive import RETENTION, is_in_archive_gap
from kalitka.core.clock import get_current_time
from kalitka.integrations.operator.schemas import CameraEventType

EVENT_TYPES_BY_CAMERA = {
    "playground": [CameraEventType.PERSON, CameraEventType.MOTION],
    "yard": [CameraEventType.PERSON, CameraEventType.MOTION],
    "parking": [CameraEventType.VEHICLE, CameraEventType.PERSON, CameraEventType.MOTION],
    "barrier": [CameraEventType.VEHICLE],
    "entrance": [CameraEventType.PERSON],
    "floor": [CameraEventType.PERSON, CameraEventType.MOTION],
    "living-room": [CameraEventType.MOTION],
}
FIRST_DAYTIME_HOUR = 7
RECENT_PERIOD = timedelta(hours=2)


def seed_camera_events(simulator: SimulatorControlClient, household: Household) -> None:
    contract = household.contract
    random = Random(contract.contract_no)
    now = get_current_time().astimezone(ZoneInfo(household.address.time_zone))
    for camera in sorted(contract.camera_ids.keys() & EVENT_TYPES_BY_CAMERA.keys()):
        # Ages grow geometrically: the player opens on the last hours, which need the most markers.
        age = timedelta(minutes=5)
        while (age := age * random.uniform(1.2, 1.9)) < RETENTION:
            instant = now - age
            is_plausible = age < RECENT_PERIOD or instant.hour >= FIRST_DAYTIME_HOUR
            if is_plausible and not is_in_archive_gap(instant):
                event_type = random.choice(EVENT_TYPES_BY_CAMERA[camera])
                simulator.detect_camera_event(
                    contract.contract_no, camera, event_type, occurred_at=instant
                )
