from tests.support.access import unlink_account
from tests.support.push import register_device
from tests.support.sdp import VIDEO_OFFER


def test_unlink_hangs_up_a_ringing_panel(holder_client, address, call, simulator):
    unlink_account(holder_client, address)

    assert not simulator.get_call(call.external_id).is_active


def test_unlink_sends_no_missed_call_alert(holder_client, address, call, push_sender):
    register_device(holder_client)

    unlink_account(holder_client, address)

    assert push_sender.alerts == []


def test_revoking_ends_the_members_call(member_client, family_call, revoke_member, simulator):
    member_client.post(f"{family_call.url}/accept")

    revoke_member()

    assert not simulator.get_call(family_call.external_id).is_active


def test_revoking_keeps_a_call_ringing_for_the_holder(holder_client, family_call, revoke_member):
    revoke_member()

    assert holder_client.get(family_call.url).json["isRinging"]


def test_revoking_keeps_the_members_call_at_their_own_flat(
    member_client, neighbour_contract, revoke_member, simulator
):
    member_client.link_contract(neighbour_contract)
    external_call_id = simulator.start_call(neighbour_contract.contract_no).call_id
    [call] = member_client.list_items("/calls")
    member_client.post(f"/calls/{call['id']}/accept")

    revoke_member()

    assert simulator.get_call(external_call_id).is_active


def test_sign_out_ends_that_phones_call(holder_client, answered_call, simulator):
    holder_client.post("/auth/sign-out")

    assert not simulator.get_call(answered_call.external_id).is_active


def test_sign_out_keeps_another_phones_call(holder_client, member_client, family_call, simulator):
    member_client.post(f"{family_call.url}/accept")

    holder_client.post("/auth/sign-out")

    assert simulator.get_call(family_call.external_id).is_active


def test_sign_out_while_ringing_closes_only_that_phones_video(holder_client, call, simulator):
    holder_client.post(f"{call.url}/video", json=VIDEO_OFFER)

    holder_client.post("/auth/sign-out")

    panel_call = simulator.get_call(call.external_id)
    assert (panel_call.is_active, panel_call.media_sessions) == (True, [])
