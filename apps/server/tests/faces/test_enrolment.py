from datetime import datetime
from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import select

from dev.simulator.schemas import OperatorMode
from kalitka.core.clock import get_current_time, get_seconds_until
from kalitka.core.database import db
from kalitka.core.settings import OperatorId
from kalitka.faces.enrolment import ENROLMENT_TIMEOUT
from kalitka.faces.models import FaceProfile
from kalitka.faces.tasks import fail_overdue_enrolments
from kalitka.integrations.operator.events import FaceEnrolled
from kalitka.integrations.operator.schemas import FaceEnrolment
from tests.support.access import fetch_own_face, post_face
from tests.support.concurrency import run_in_parallel
from tests.support.responses import read_created_body, read_error


def fetch_outcome(client):
    face = fetch_own_face(client)
    return face["state"], face["failureReason"]


@pytest.fixture
def pending_face(holder_client, door):
    return read_created_body(post_face(holder_client, door))


@pytest.fixture
def untracked_enrolment(operator_client, contract):
    """The panel is armed under a credential id that the server does not store."""
    enrolment = FaceEnrolment(
        credential_id=uuid4(),
        contract_no=contract.contract_no,
        expires_at=get_current_time() + ENROLMENT_TIMEOUT,
    )
    operator_client.arm_face_enrolment(contract.door_ids["entrance"], enrolment)


def test_each_entrance_starts_with_no_face(holder_client):
    [face] = holder_client.list_items("/faces")

    assert (face["doorName"], face["state"], face["id"]) == ("Entrance 2", "none", None)


def test_enrolment_is_pending_for_two_minutes(pending_face):
    deadline = datetime.fromisoformat(pending_face["expiresAt"])

    assert pending_face["state"] == "pending"
    assert get_seconds_until(deadline) == pytest.approx(120, abs=10)


def test_enrolment_requires_consent(holder_client, door):
    assert "consent" in post_face(holder_client, door, consent=False).json["fields"]


def test_only_an_entrance_enrols_faces(holder_client, barrier):
    assert post_face(holder_client, barrier).json["fields"] == {"doorId": "not_an_entrance"}


def test_confirmation_activates_the_face(face):
    assert (face["state"], face["syncStatus"], face["expiresAt"]) == ("active", "synced", None)


def test_confirmation_is_announced(holder_client, pending_face, socket_events, simulator, contract):
    simulator.scan_face(contract.contract_no)

    assert "faces" in socket_events.list_changed_resources(holder_client)


def test_active_face_opens_the_entrance(face, simulator, contract):
    assert simulator.scan_face(contract.contract_no)


def test_repeated_confirmation_keeps_the_face(face, simulator, contract, advance_clock):
    advance_clock(minutes=5)

    simulator.confirm_enrolment(contract.contract_no)

    assert simulator.scan_face(contract.contract_no)


def test_failure_after_the_confirmation_keeps_the_face(face, simulator, contract):
    simulator.fail_enrolment(contract.contract_no)

    assert simulator.scan_face(contract.contract_no)


def test_other_operator_cannot_confirm(app, holder_client, pending_face, simulator, contract):
    with app.app_context():
        credential_id = db.session.scalar(select(FaceProfile.credential_id))
    event = FaceEnrolled(
        occurred_at=get_current_time(),
        credential_id=credential_id,
        door_id=contract.door_ids["entrance"],
    )

    simulator.send_event(OperatorId.OP_B, event)

    assert fetch_own_face(holder_client) == pending_face


def test_repeated_request_returns_the_pending_enrolment(holder_client, door, pending_face):
    assert post_face(holder_client, door).json == pending_face


def test_active_face_cannot_be_enrolled_again(holder_client, door, face):
    assert read_error(post_face(holder_client, door)) == (409, "face_already_enrolled")


def test_panel_failure_gives_its_reason(holder_client, pending_face, simulator, contract):
    simulator.fail_enrolment(contract.contract_no)

    assert fetch_outcome(holder_client) == ("failed", "poor_quality")


def test_enrolment_times_out_without_a_worker(holder_client, pending_face, advance_clock):
    advance_clock(minutes=2)

    assert fetch_outcome(holder_client) == ("failed", "timed_out")


def test_timeout_is_announced(holder_client, pending_face, socket_events, advance_clock):
    advance_clock(minutes=2)

    fail_overdue_enrolments()

    assert "faces" in socket_events.list_changed_resources(holder_client)


def test_retry_after_a_timeout_succeeds(holder_client, pending_face, enrol_face, advance_clock):
    advance_clock(minutes=2)

    assert enrol_face(holder_client)["state"] == "active"


def test_panel_is_busy_for_a_neighbour(pending_face, neighbour_client, neighbour_address):
    response = post_face(neighbour_client, neighbour_address["doors"][0])

    assert read_error(response) == (409, "panel_busy")
    assert response.json["retryAfterSeconds"] == pytest.approx(120, abs=30)


def test_parallel_enrolments_arm_the_panel_once(
    holder_client, door, neighbour_client, neighbour_address
):
    responses = run_in_parallel(
        [
            partial(post_face, holder_client, door),
            partial(post_face, neighbour_client, neighbour_address["doors"][0]),
        ]
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_panel_that_the_operator_reports_as_armed_is_busy(holder_client, door, untracked_enrolment):
    assert read_error(post_face(holder_client, door)) == (409, "panel_busy")


def test_cancelling_frees_the_panel(holder_client, member_client, door, pending_face):
    holder_client.delete(f"/faces/{pending_face['id']}")

    assert post_face(member_client, door).status_code == 201


def test_unreachable_panel_leaves_no_enrolment(holder_client, door, simulator, contract):
    simulator.set_door_status(contract.contract_no, online=False)

    assert read_error(post_face(holder_client, door)) == (502, "panel_unreachable")
    assert fetch_own_face(holder_client)["id"] is None


def test_lost_reply_leaves_the_panel_disarmed(holder_client, door, simulator, contract):
    simulator.set_mode(contract.operator, OperatorMode.GARBAGE)
    post_face(holder_client, door)

    simulator.scan_face(contract.contract_no)

    assert simulator.list_faces() == []


def test_confirmation_after_the_deadline_leaves_no_face(
    holder_client, pending_face, simulator, contract, advance_clock
):
    advance_clock(minutes=2)

    simulator.confirm_enrolment(contract.contract_no)

    assert simulator.list_faces() == []
    assert fetch_outcome(holder_client) == ("failed", "timed_out")


def test_confirmation_after_a_delete_leaves_no_face(
    holder_client, pending_face, simulator, contract
):
    holder_client.delete(f"/faces/{pending_face['id']}")

    simulator.confirm_enrolment(contract.contract_no)

    assert simulator.list_faces() == []
    assert fetch_outcome(holder_client) == ("none", None)


def test_confirmation_of_an_unknown_enrolment_leaves_no_face(
    untracked_enrolment, simulator, contract
):
    simulator.confirm_enrolment(contract.contract_no)

    assert simulator.list_faces() == []
