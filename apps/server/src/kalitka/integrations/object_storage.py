"""S3-compatible storage for call snapshots, event thumbnails and exported clips."""

from collections.abc import Iterator, Sequence
from contextlib import closing, contextmanager
from dataclasses import dataclass
from functools import cached_property
from pathlib import Path
from typing import TYPE_CHECKING

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from botocore.response import StreamingBody

from kalitka.core.settings import S3Settings

if TYPE_CHECKING:
    from types_boto3_s3 import S3Client
    from types_boto3_s3.type_defs import GetObjectRequestTypeDef

CONNECT_TIMEOUT_SECONDS = 1
READ_TIMEOUT_SECONDS = 2
BULK_READ_TIMEOUT_SECONDS = 30
MAX_CONNECTION_COUNT = 50
DELETE_BATCH_SIZE = 1000
READ_BLOCK_BYTES = 256 * 1024


class ObjectStorageError(Exception):
    """The storage is unreachable or refused the request."""


class ObjectNotFoundError(ObjectStorageError):
    """No object has the requested key."""


@dataclass(frozen=True)
class ObjectStream:
    blocks: Iterator[bytes]
    content_length: int


class ObjectStorage:
    def __init__(self, settings: S3Settings) -> None:
        self._settings = settings
        self._bucket = settings.bucket

    def put_object(self, key: str, data: bytes, content_type: str) -> None:
        with _translate_errors(key):
            self._client.put_object(
                Bucket=self._bucket, Key=key, Body=data, ContentType=content_type
            )

    def upload_file(self, key: str, path: Path, content_type: str) -> None:
        # One streamed PUT: a killed multipart upload would leave its parts in the bucket.
        with _translate_errors(key), path.open("rb") as file:
            self._bulk_client.put_object(
                Bucket=self._bucket, Key=key, Body=file, ContentType=content_type
            )

    def get_object(self, key: str) -> bytes:
        return b"".join(self.open_object(key).blocks)

    def open_object(self, key: str, byte_range: range | None = None) -> ObjectStream:
        request: GetObjectRequestTypeDef = {"Bucket": self._bucket, "Key": key}
        if byte_range is not None:
            request["Range"] = f"bytes={byte_range.start}-{byte_range.stop - 1}"
        with _translate_errors(key):
            response = self._client.get_object(**request)
        return ObjectStream(_read_blocks(key, response["Body"]), response["ContentLength"])

    def delete_objects(self, keys: Sequence[str]) -> None:
        """Delete the objects at `keys`. A key without an object is not an error."""
        for offset in range(0, len(keys), DELETE_BATCH_SIZE):
            batch = keys[offset : offset + DELETE_BATCH_SIZE]
            with _translate_errors(batch[0]):
                response = self._bulk_client.delete_objects(
                    Bucket=self._bucket,
                    Delete={"Objects": [{"Key": key} for key in batch], "Quiet": True},
                )
            if errors := response.get("Errors"):
                raise ObjectStorageError(f"{len(errors)} deletions failed, first: {errors[0]}")

    @cached_property
    def _client(self) -> "S3Client":
        """The client for calls that a web request waits for."""
        return self._create_client(READ_TIMEOUT_SECONDS, max_attempt_count=1)

    @cached_property
    def _bulk_client(self) -> "S3Client":
        """The client for large transfers and deletions, which run in workers."""
        return self._create_client(BULK_READ_TIMEOUT_SECONDS, max_attempt_count=2)

    def _create_client(self, read_timeout_seconds: int, max_attempt_count: int) -> "S3Client":
        return boto3.Session().client(
            "s3",
            endpoint_url=self._settings.endpoint_url,
            region_name=self._settings.region,
            aws_access_key_id=self._settings.access_key_id,
            aws_secret_access_key=self._settings.secret_access_key.get_secret_value(),
            config=Config(
                connect_timeout=CONNECT_TIMEOUT_SECONDS,
                read_timeout=read_timeout_seconds,
                retries={"mode": "standard", "total_max_attempts": max_attempt_count},
                max_pool_connections=MAX_CONNECTION_COUNT,
                # Many self-hosted S3 servers reject the trailing checksums that are the default.
                request_checksum_calculation="when_required",
                response_checksum_validation="when_required",
            ),
        )


def _read_blocks(key: str, body: StreamingBody) -> Iterator[bytes]:
    with _translate_errors(key), closing(body):
        yield from body.iter_chunks(READ_BLOCK_BYTES)


@contextmanager
def _translate_errors(key: str) -> Iterator[None]:
    try:
        yield
    except ClientError as error:
        if error.response.get("Error", {}).get("Code") == "NoSuchKey":
            raise ObjectNotFoundError(f"No object at key={key}") from error
        raise ObjectStorageError(f"S3 refused the request for key={key}: {error}") from error
    except BotoCoreError as error:
        raise ObjectStorageError(f"S3 request for key={key} failed: {error}") from error
