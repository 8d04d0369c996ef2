import pytest

from kalitka.calls.tasks import apply_retention, upload_pending_snapshots
from kalitka.integrations.object_storage import ObjectStorageError
from kalitka.integrations.operator.schemas import JPEG_SIGNATURE
from tests.support.access import unlink_account

JPEG = JPEG_SIGNATURE + b"visitor"


@pytest.fixture
def snapshot_url(holder_client, send_call_started, s3_bucket):
    send_call_started(snapshot=JPEG)
    return holder_client.list_items("/calls")[0]["snapshotUrl"]


def read_objects(bucket):
    return [summary.get()["Body"].read() for summary in bucket.objects.all()]


def test_snapshot_is_served_before_it_is_uploaded(anonymous_client, snapshot_url, s3_bucket):
    assert anonymous_client.get(snapshot_url).data == JPEG
    assert read_objects(s3_bucket) == []


def test_snapshot_keeps_its_url_after_the_upload(anonymous_client, snapshot_url, s3_bucket):
    upload_pending_snapshots()

    assert read_objects(s3_bucket) == [JPEG]
    assert anonymous_client.get(snapshot_url).data == JPEG


def test_call_rings_while_object_storage_is_down(
    holder_client, start_call, disconnect_object_storage
):
    with disconnect_object_storage():
        call = start_call()

    assert holder_client.get(call.url).json["isRinging"] is True


@pytest.mark.usefixtures("snapshot_url")
def test_snapshot_is_uploaded_after_an_outage(s3_bucket, disconnect_object_storage):
    with disconnect_object_storage(), pytest.raises(ObjectStorageError):
        upload_pending_snapshots()

    upload_pending_snapshots()

    assert read_objects(s3_bucket) == [JPEG]


def test_call_without_a_snapshot_has_no_url(holder_client, send_call_started):
    send_call_started(snapshot=None)

    assert holder_client.list_items("/calls")[0]["snapshotUrl"] is None


def test_snapshot_url_stops_working_after_sign_out(holder_client, anonymous_client, snapshot_url):
    holder_client.post("/auth/sign-out")

    assert anonymous_client.get(snapshot_url).status_code == 401


@pytest.mark.usefixtures("snapshot_url")
@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(89, 1), (90, 0)])
def test_call_is_deleted_after_90_days(holder_client, advance_clock, elapsed_days, expected_count):
    upload_pending_snapshots()
    advance_clock(days=elapsed_days)

    apply_retention()

    assert len(holder_client.list_items("/calls")) == expected_count


@pytest.mark.usefixtures("snapshot_url")
@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(89, 1), (90, 0)])
def test_snapshot_is_deleted_after_90_days(s3_bucket, advance_clock, elapsed_days, expected_count):
    upload_pending_snapshots()
    advance_clock(days=elapsed_days)

    apply_retention()

    assert len(read_objects(s3_bucket)) == expected_count


@pytest.mark.usefixtures("snapshot_url")
def test_snapshot_is_deleted_after_an_unlink(holder_client, address, s3_bucket):
    upload_pending_snapshots()
    unlink_account(holder_client, address)

    apply_retention()

    assert read_objects(s3_bucket) == []
