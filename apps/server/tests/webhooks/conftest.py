import pytest
from sqlalchemy import update

from kalitka.addresses.models import Address
from kalitka.faces.models import FaceState
from kalitka.integrations.operator import events
from tests.support.storage import dump_database, execute_statement
from tests.support.webhooks import build_event


@pytest.fixture(params=events.BaseEvent.__subclasses__())
def event(request, app, household):
    """An event of each type, with the household prepared so that the event changes it."""
    if request.param in (events.FaceEnrolled, events.FaceEnrolmentFailed):
        household.send_request("POST /faces")
        faces = dump_database(app)["face_profiles"]
        [pending_face] = [face for face in faces if face["state"] is FaceState.PENDING]
        return build_event(household, request.param, credential_id=pending_face["credential_id"])
    if request.param is events.ContractChanged:
        execute_statement(app, update(Address).values(label="Outdated"))
    return build_event(household, request.param)
