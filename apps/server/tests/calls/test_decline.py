from tests.support.concurrency import run_in_parallel


def decline_call(client, call):
    return client.post(f"{call.url}/decline").json


def test_decline_by_the_only_user_marks_the_call_missed(holder_client, call):
    result = decline_call(holder_client, call)

    assert (result["state"], result["endReason"]) == ("missed", "declined")


def test_last_decline_hangs_up_the_panel(holder_client, call, simulator):
    decline_call(holder_client, call)

    assert not simulator.get_call(call.external_id).is_active


def test_decline_leaves_other_members_ringing(holder_client, member_client, family_call):
    decline_call(holder_client, family_call)

    result = member_client.get(family_call.url).json
    assert (result["state"], result["isRinging"]) == ("ringing", True)


def test_decline_stops_the_users_other_phones(
    holder_client, holder_tablet_client, family_call, list_call_events
):
    decline_call(holder_client, family_call)

    assert [event["isRinging"] for event in list_call_events(holder_tablet_client)] == [False]


def test_parallel_declines_by_all_members_mark_the_call_missed(
    holder_client, member_client, family_call
):
    run_in_parallel(
        [
            lambda: decline_call(holder_client, family_call),
            lambda: decline_call(member_client, family_call),
        ]
    )

    assert holder_client.get(family_call.url).json["state"] == "missed"


def test_repeated_decline_counts_once(holder_client, family_call):
    decline_call(holder_client, family_call)

    assert decline_call(holder_client, family_call)["state"] == "ringing"


def test_muted_member_does_not_keep_the_call_ringing(holder_client, member_client, start_call):
    member_client.patch("/me", json={"notifyCalls": False})

    assert decline_call(holder_client, start_call())["state"] == "missed"


def test_signed_out_member_does_not_keep_the_call_ringing(holder_client, member_client, start_call):
    member_client.post("/auth/sign-out")

    assert decline_call(holder_client, start_call())["state"] == "missed"


def test_late_decline_does_not_end_a_conversation(holder_client, member_client, family_call):
    holder_client.post(f"{family_call.url}/accept")

    result = decline_call(member_client, family_call)

    assert (result["state"], result["endedAt"]) == ("answered", None)
