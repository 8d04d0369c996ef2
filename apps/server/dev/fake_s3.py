"""A moto S3 server. moto stores objects in memory, so they are mirrored to a directory."""

import logging
from contextlib import suppress
from pathlib import Path
from urllib.parse import quote, unquote

import boto3
from moto.server import ThreadedMotoServer
from types_boto3_s3.service_resource import Bucket

from dev.environment import STACK_DIRECTORY
from dev.ports import LOOPBACK_HOST, S3_PORT
from dev.settings import DEV_SETTINGS
from dev.shutdown import create_shutdown_event
from kalitka.core.settings import S3Settings

OBJECT_DIRECTORY = STACK_DIRECTORY / "s3"
SAVE_INTERVAL_SECONDS = 10


def connect_to_bucket(settings: S3Settings) -> Bucket:
    return boto3.resource(
        "s3",
        endpoint_url=settings.endpoint_url,
        region_name=settings.region,
        aws_access_key_id=settings.access_key_id,
        aws_secret_access_key=settings.secret_access_key.get_secret_value(),
    ).Bucket(settings.bucket)


def save_objects(bucket: Bucket, directory: Path) -> None:
    objects_by_path = {directory / quote(item.key, safe=""): item for item in bucket.objects.all()}
    for path in set(directory.iterdir()) - objects_by_path.keys():
        path.unlink()
    for path, item in objects_by_path.items():
        if not path.exists() or path.stat().st_size != item.size:
            # The server may delete an object between the listing and this request.
            with suppress(bucket.meta.client.exceptions.NoSuchKey):
                path.write_bytes(item.get()["Body"].read())


def restore_objects(bucket: Bucket, directory: Path) -> None:
    for path in directory.iterdir():
        bucket.put_object(Key=unquote(path.name), Body=path.read_bytes())


def main() -> None:
    shutdown_event = create_shutdown_event()
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    ThreadedMotoServer(LOOPBACK_HOST, S3_PORT, verbose=False).start()
    bucket = connect_to_bucket(DEV_SETTINGS.s3)
    bucket.create()
    OBJECT_DIRECTORY.mkdir(parents=True, exist_ok=True)
    restore_objects(bucket, OBJECT_DIRECTORY)
    while not shutdown_event.is_set():
        shutdown_event.wait(SAVE_INTERVAL_SECONDS)
        save_objects(bucket, OBJECT_DIRECTORY)


if __name__ == "__main__":
    main()
