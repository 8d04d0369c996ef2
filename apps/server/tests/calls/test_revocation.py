from contextlib import contextmanager
from uuid import UUID, uuid4

from kalitka.calls.revocation import (
    end_address_calls,
    remove_sessions_from_calls,
    remove_user_from_calls,
)
from kalitka.core.database import commit_transaction
from tests.support.push import register_device
from tests.support.sdp import VIDEO_OFFER


@contextmanager
def open_transaction(app):
    with app.app_context():
        yield
        commit_transaction()


def test_removed_address_hangs_up_the_panel(app, address, call, simulator):
    with open_transaction(app):
        end_address_calls([UUID(address["id"])])

    assert not simulator.get_call(call.external_id).is_active


def test_removed_address_sends_no_missed_call_alert(app, holder_client, address, call, push_sender):
    register_device(holder_client)

    with open_transaction(app):
        end_address_calls([UUID(address["id"])])

    assert push_sender.alerts == []


def test_removed_user_loses_the_conversation(app, member_client, address, family_call, simulator):
    member_client.post(f"{family_call.url}/accept")

    with open_transaction(app):
        remove_user_from_calls(member_client.caller.user_id, [UUID(address["id"])])

    assert not simulator.get_call(family_call.external_id).is_active


def test_removed_user_stops_ringing_while_others_continue(
    app, holder_client, member_client, address, family_call
):
    with open_transaction(app):
        remove_user_from_calls(member_client.caller.user_id, [UUID(address["id"])])

    assert member_client.get(family_call.url).json["isRinging"] is False
    assert holder_client.get(family_call.url).json["isRinging"] is True


def test_removed_user_keeps_a_call_at_another_address(app, holder_client, answered_call):
    with open_transaction(app):
        remove_user_from_calls(holder_client.caller.user_id, [uuid4()])

    assert holder_client.get(answered_call.url).json["endedAt"] is None


def test_removed_session_loses_the_conversation(app, holder_client, answered_call, simulator):
    with open_transaction(app):
        remove_sessions_from_calls([holder_client.caller.session_id])

    assert not simulator.get_call(answered_call.external_id).is_active


def test_removed_session_loses_only_its_video_while_ringing(app, holder_client, call, simulator):
    holder_client.post(f"{call.url}/video", json=VIDEO_OFFER)

    with open_transaction(app):
        remove_sessions_from_calls([holder_client.caller.session_id])

    panel_call = simulator.get_call(call.external_id)
    assert (panel_call.is_active, panel_call.media_sessions) == (True, [])
