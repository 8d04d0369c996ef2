import socket

import pytest

from dev.ports import LOOPBACK_HOST
from kalitka.integrations.object_storage import (
    DELETE_BATCH_SIZE,
    ObjectNotFoundError,
    ObjectStorage,
    ObjectStorageError,
)


@pytest.fixture
def storage(s3_settings, s3_bucket):
    return ObjectStorage(s3_settings)


def test_get_object_returns_the_stored_bytes(storage):
    storage.put_object("a", b"content", "text/plain")

    assert storage.get_object("a") == b"content"


def test_open_object_reads_a_byte_range(storage):
    storage.put_object("a", b"0123456789", "text/plain")

    assert b"".join(storage.open_object("a", range(2, 5)).blocks) == b"234"


def test_get_object_raises_for_an_unknown_key(storage):
    with pytest.raises(ObjectNotFoundError):
        storage.get_object("unknown")


def test_delete_objects_accepts_more_keys_than_one_request_holds(storage, s3_bucket):
    keys = [str(index) for index in range(DELETE_BATCH_SIZE + 1)]
    storage.put_object(keys[-1], b"content", "text/plain")

    storage.delete_objects(keys)

    assert list(s3_bucket.objects.all()) == []


def test_unresponsive_storage_times_out(s3_settings):
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        endpoint_url = f"http://{LOOPBACK_HOST}:{listener.getsockname()[1]}"
        storage = ObjectStorage(s3_settings.model_copy(update={"endpoint_url": endpoint_url}))

        with pytest.raises(ObjectStorageError):
            storage.get_object("a")
