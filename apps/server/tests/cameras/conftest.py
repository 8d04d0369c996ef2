import pytest

from tests.support.cameras import PERSONAL_CAMERA_KEY


@pytest.fixture
def detect_event(holder_client, simulator, contract):
    def send_webhook(camera=PERSONAL_CAMERA_KEY, event_type="motion", occurred_at=None):
        simulator.detect_camera_event(
            contract.contract_no, camera, event_type, occurred_at=occurred_at
        )

    return send_webhook
