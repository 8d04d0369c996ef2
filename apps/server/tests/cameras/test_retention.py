import pytest
from sqlalchemy import func, select

from kalitka.cameras.models import CameraEvent
from kalitka.cameras.tasks import apply_retention
from kalitka.core.database import db
from kalitka.integrations.object_storage import ObjectStorageError
from tests.support.access import unlink_account
from tests.support.cameras import FLOOR_CAMERA_KEY


@pytest.fixture
def expired_event(s3_bucket, holder_client, personal_camera, detect_event, advance_clock):
    detect_event()
    [event] = holder_client.list_items("/events")
    advance_clock(days=personal_camera["retentionDays"], seconds=1)
    return event


def test_expired_event_is_hidden_before_the_sweep(holder_client, expired_event):
    assert holder_client.list_items("/events") == []


def test_expired_thumbnail_is_refused_before_the_sweep(anonymous_client, expired_event):
    assert anonymous_client.get(expired_event["thumbUrl"]).status_code == 404


def test_sweep_deletes_the_expired_row(app, expired_event):
    apply_retention()

    with app.app_context():
        assert db.session.scalar(select(func.count(CameraEvent.id))) == 0


def test_sweep_deletes_the_expired_thumbnail(s3_bucket, expired_event):
    apply_retention()

    assert list(s3_bucket.objects.all()) == []


def test_thumbnail_is_deleted_after_a_storage_outage(
    s3_bucket, expired_event, disconnect_object_storage
):
    with disconnect_object_storage(), pytest.raises(ObjectStorageError):
        apply_retention()

    apply_retention()

    assert list(s3_bucket.objects.all()) == []


def test_sweep_keeps_an_event_within_retention(
    holder_client, personal_camera, detect_event, advance_clock
):
    detect_event()
    advance_clock(days=personal_camera["retentionDays"], minutes=-1)

    apply_retention()

    assert len(holder_client.list_items("/events")) == 1


def test_sweep_deletes_personal_thumbnails_after_an_unlink(
    s3_bucket, holder_client, address, detect_event
):
    detect_event()
    unlink_account(holder_client, address)

    apply_retention()

    assert list(s3_bucket.objects.all()) == []


def test_neighbour_keeps_common_events_after_an_unlink(
    holder_client, neighbour_client, address, detect_event
):
    detect_event(FLOOR_CAMERA_KEY)
    unlink_account(holder_client, address)

    apply_retention()

    assert len(neighbour_client.list_items("/events")) == 1
