import pytest

from kalitka.clips.processing import process_export
from kalitka.clips.tasks import apply_retention
from tests.support.cameras import fetch_export, run_export
from tests.support.responses import read_error


def test_ready_export_is_announced(holder_client, queued_export, socket_events):
    process_export(queued_export["id"])

    assert socket_events.list_changed_resources(holder_client) == ["exports"]


def test_file_has_the_stated_size(anonymous_client, ready_export):
    response = anonymous_client.get(ready_export["fileUrl"])

    assert response.content_length == len(response.data) == ready_export["sizeBytes"]


def test_file_supports_range_requests(anonymous_client, ready_export):
    response = anonymous_client.get(ready_export["fileUrl"], headers={"Range": "bytes=4-7"})

    assert (response.status_code, response.data) == (206, b"ftyp")
    assert response.headers["Content-Range"] == f"bytes 4-7/{ready_export['sizeBytes']}"


def test_range_beyond_the_file_is_refused(anonymous_client, ready_export):
    headers = {"Range": f"bytes={ready_export['sizeBytes']}-"}

    assert anonymous_client.get(ready_export["fileUrl"], headers=headers).status_code == 416


def test_file_is_refused_to_a_revoked_member(
    anonymous_client, member_client, member_camera, record_video, past_minute, revoke_member
):
    record_video(past_minute, 5)
    export = run_export(member_client, member_camera, past_minute, 5)

    revoke_member()

    assert anonymous_client.get(export["fileUrl"]).status_code == 404


def test_file_is_kept_until_24_hours(anonymous_client, ready_export, advance_clock):
    advance_clock(hours=23, minutes=59)

    apply_retention()

    assert anonymous_client.get(ready_export["fileUrl"]).status_code == 200


def test_export_is_expired_after_24_hours(holder_client, ready_export, advance_clock):
    advance_clock(hours=24)

    export = fetch_export(holder_client, ready_export)

    assert (export["state"], export["fileUrl"]) == ("expired", None)


def test_file_url_answers_410_after_24_hours(anonymous_client, ready_export, advance_clock):
    advance_clock(hours=24)

    response = anonymous_client.get(ready_export["fileUrl"])

    assert read_error(response) == (410, "export_expired")


def test_file_url_answers_410_after_the_sweep(anonymous_client, ready_export, advance_clock):
    advance_clock(hours=24)

    apply_retention()

    assert anonymous_client.get(ready_export["fileUrl"]).status_code == 410


def test_sweep_deletes_the_file_after_24_hours(s3_bucket, ready_export, advance_clock):
    advance_clock(hours=24)

    apply_retention()

    assert list(s3_bucket.objects.all()) == []


def test_expired_range_can_be_exported_again(
    ready_export, export_range, past_minute, advance_clock
):
    advance_clock(hours=24)

    assert export_range(past_minute, 5)["state"] == "ready"


def test_export_leaves_the_list_after_seven_days(holder_client, ready_export, advance_clock):
    advance_clock(days=7)

    apply_retention()

    assert holder_client.list_items("/exports") == []


@pytest.mark.parametrize(
    "path", ["/accounts/{accountId}", "/me"], ids=["unlink", "account deletion"]
)
def test_sweep_deletes_the_file_of_a_user_without_access(
    s3_bucket, holder_client, address, ready_export, path
):
    holder_client.delete(path.format_map(address))

    apply_retention()

    assert list(s3_bucket.objects.all()) == []
