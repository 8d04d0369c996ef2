"""HTTP client of the operator API. It never retries: callers decide what is safe to repeat."""

import time
from datetime import datetime
from http import HTTPStatus
from typing import TypeVar
from uuid import UUID

import httpx
from pydantic import ValidationError

from kalitka.core.settings import OperatorSettings
from kalitka.integrations.operator import errors
from kalitka.integrations.operator.schemas import (
    Contract,
    ContractCodeRequest,
    ContractVerification,
    DoorCommand,
    FaceEnrolment,
    MediaAnswer,
    MediaOffer,
    OperatorCredential,
    OperatorErrorBody,
    OperatorErrorCode,
    OperatorSchema,
    validate_jpeg,
)

CONNECT_TIMEOUT_SECONDS = 1.0
POOL_TIMEOUT_SECONDS = 0.25
REPLY_TIMEOUT_SECONDS = 4.0
# Longer than the command's 6 s lifetime and shorter than the app's 8 s timeout.
DOOR_REPLY_TIMEOUT_SECONDS = 6.5
# A resident's request waits for a hang-up, and an unconfirmed one is resent.
HANG_UP_TIMEOUT_SECONDS = 1.0
MAX_CONNECTION_COUNT = 100
MAX_REPLY_BYTES = 2 * 1024 * 1024

ERROR_CLASSES: dict[OperatorErrorCode, type[errors.OperatorError]] = {
    OperatorErrorCode.UNAUTHORIZED: errors.OperatorUnavailableError,
    OperatorErrorCode.UNAVAILABLE: errors.OperatorUnavailableError,
    OperatorErrorCode.INVALID_REQUEST: errors.OperatorRejectedError,
    OperatorErrorCode.WRONG_CREDENTIALS: errors.WrongCredentialsError,
    OperatorErrorCode.CONTRACT_NOT_FOUND: errors.ContractNotFoundError,
    OperatorErrorCode.NOT_FOUND: errors.OperatorResourceNotFoundError,
    OperatorErrorCode.DEVICE_UNREACHABLE: errors.PanelUnreachableError,
    OperatorErrorCode.COMMAND_EXPIRED: errors.PanelUnreachableError,
    OperatorErrorCode.PANEL_BUSY: errors.PanelBusyError,
    OperatorErrorCode.CALL_GONE: errors.CallGoneError,
}

SchemaT = TypeVar("SchemaT", bound=OperatorSchema)


class OperatorClient:
    """Owns one operator's connection pool, so a hanging operator cannot delay the other.

    Door, camera and call ids are the operator's own. Every method raises an `OperatorError`
    subclass on failure.
    """

    def __init__(self, settings: OperatorSettings) -> None:
        self._http = httpx.Client(
            base_url=settings.api_url,
            headers={"Authorization": f"Bearer {settings.api_token.get_secret_value()}"},
            limits=httpx.Limits(max_connections=MAX_CONNECTION_COUNT),
        )

    def close(self) -> None:
        self._http.close()

    def send_contract_code(self, contract_no: str) -> None:
        self._send_command("POST", "/contract-codes", ContractCodeRequest(contract_no=contract_no))

    def verify_contract(
        self, contract_no: str, *, password: str | None = None, sms_code: str | None = None
    ) -> Contract:
        body = ContractVerification(contract_no=contract_no, password=password, sms_code=sms_code)
        return _parse_reply(Contract, self._send_request("POST", "/contract-verifications", body))

    def get_contract(self, contract_no: str) -> Contract:
        return _parse_reply(Contract, self._send_request("GET", f"/contracts/{contract_no}"))

    def open_door(self, door_id: str, *, command_id: UUID, expires_at: datetime) -> None:
        command = DoorCommand(command_id=command_id, expires_at=expires_at)
        self._send_command("POST", f"/doors/{door_id}/open", command, DOOR_REPLY_TIMEOUT_SECONDS)

    def get_door_snapshot(self, door_id: str) -> bytes:
        return self._get_jpeg(f"/doors/{door_id}/snapshot")

    def get_camera_snapshot(self, camera_id: str) -> bytes:
        return self._get_jpeg(f"/cameras/{camera_id}/snapshot")

    def negotiate_call_video(self, call_id: str, *, peer_id: UUID, offer_sdp: str) -> str:
        return self._negotiate_media(f"/calls/{call_id}/video", peer_id, offer_sdp)

    def negotiate_call_audio(self, call_id: str, *, peer_id: UUID, offer_sdp: str) -> str:
        return self._negotiate_media(f"/calls/{call_id}/audio", peer_id, offer_sdp)

    def close_call_media(self, call_id: str, *, peer_id: UUID) -> None:
        """Close one phone's video and audio while the call continues for the others."""
        path = f"/calls/{call_id}/peers/{peer_id}"
        self._send_command("DELETE", path, timeout_seconds=HANG_UP_TIMEOUT_SECONDS)

    def end_call(self, call_id: str) -> None:
        """Hang up the panel and close all media. Succeeds for a call that has already ended."""
        self._send_command("DELETE", f"/calls/{call_id}", timeout_seconds=HANG_UP_TIMEOUT_SECONDS)

    def arm_face_enrolment(self, door_id: str, enrolment: FaceEnrolment) -> None:
        self._send_command("POST", f"/doors/{door_id}/face-enrolments", enrolment)

    def get_face_photo(self, credential_id: UUID) -> bytes:
        return self._get_jpeg(f"/credentials/{credential_id}/photo")

    def put_credential(self, credential: OperatorCredential) -> None:
        """Return once the operator holds `credential.version` or a newer one."""
        self._send_command("PUT", f"/credentials/{credential.id}", credential)

    def delete_credential(self, credential_id: UUID, *, version: int) -> None:
        """Delete a credential, with its face and armed enrolment. The id may be unknown."""
        self._send_command("DELETE", f"/credentials/{credential_id}?version={version}")

    def _negotiate_media(self, path: str, peer_id: UUID, offer_sdp: str) -> str:
        content = self._send_request("POST", path, MediaOffer(peer_id=peer_id, sdp=offer_sdp))
        return _parse_reply(MediaAnswer, content).sdp

    def _get_jpeg(self, path: str) -> bytes:
        content = self._send_request("GET", path)
        try:
            return validate_jpeg(content)
        except ValueError as error:
            raise errors.OperatorReplyError(f"GET {path}: {error}") from error

    def _send_command(
        self,
        method: str,
        path: str,
        body: OperatorSchema | None = None,
        timeout_seconds: float = REPLY_TIMEOUT_SECONDS,
    ) -> None:
        # Only 204 confirms a command: a gateway's maintenance page has status 200.
        self._send_request(method, path, body, timeout_seconds, HTTPStatus.NO_CONTENT)

    def _send_request(
        self,
        method: str,
        path: str,
        body: OperatorSchema | None = None,
        timeout_seconds: float = REPLY_TIMEOUT_SECONDS,
        expected_status: HTTPStatus = HTTPStatus.OK,
    ) -> bytes:
        deadline = time.monotonic() + timeout_seconds
        timeout = httpx.Timeout(
            timeout_seconds, connect=CONNECT_TIMEOUT_SECONDS, pool=POOL_TIMEOUT_SECONDS
        )
        json_body = body.model_dump(mode="json") if body else None
        try:
            with self._http.stream(method, path, json=json_body, timeout=timeout) as response:
                content = _read_content(response, deadline)
        except (httpx.ConnectError, httpx.ConnectTimeout, httpx.PoolTimeout) as error:
            raise errors.OperatorUnavailableError(f"{method} {path}: {error!r}") from error
        except httpx.HTTPError as error:
            raise errors.OperatorReplyError(f"{method} {path}: {error!r}") from error

        if response.status_code == expected_status:
            return content
        description = f"{method} {path} returned status={response.status_code}"
        try:
            code = OperatorErrorBody.model_validate_json(content).code
        except ValidationError as error:
            raise errors.OperatorReplyError(f"{description} without an error code") from error
        raise ERROR_CLASSES[code](f"{description} code={code}")


def _read_content(response: httpx.Response, deadline: float) -> bytes:
    # The httpx timeout applies to each read, so a slow or endless reply would never trigger it.
    content = bytearray()
    for chunk in response.iter_bytes():
        content += chunk
        if len(content) > MAX_REPLY_BYTES:
            raise errors.OperatorReplyError(f"The reply exceeds {MAX_REPLY_BYTES} bytes")
        if time.monotonic() > deadline:
            raise errors.OperatorReplyError("The reply did not finish before the timeout")
    return bytes(content)


def _parse_reply(schema: type[SchemaT], content: bytes) -> SchemaT:
    try:
        return schema.model_validate_json(content)
    except ValidationError as error:
        raise errors.OperatorReplyError(f"The reply is not a valid {schema.__name__}") from error
