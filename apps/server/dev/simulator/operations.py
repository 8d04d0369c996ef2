"""The operations of the operator API, as published in its OpenAPI file."""

from dataclasses import dataclass, field

from kalitka.integrations.operator import schemas
from kalitka.integrations.operator.schemas import OperatorErrorCode as Code


@dataclass(frozen=True)
class Operation:
    """Without `response` or `returns_jpeg`, success is 204."""

    id: str
    route: str
    summary: str
    request: type[schemas.OperatorSchema] | None = None
    response: type[schemas.OperatorSchema] | None = None
    returns_jpeg: bool = False
    query_parameters: list[str] = field(default_factory=list)
    errors: list[Code] = field(default_factory=list)


OPERATIONS = [
    Operation(
        "sendContractCode",
        "POST /contract-codes",
        "Send a one-time code to the contract's phone",
        request=schemas.ContractCodeRequest,
        errors=[Code.CONTRACT_NOT_FOUND],
    ),
    Operation(
        "verifyContract",
        "POST /contract-verifications",
        "Verify a contract's password or one-time code",
        request=schemas.ContractVerification,
        response=schemas.Contract,
        errors=[Code.WRONG_CREDENTIALS, Code.CONTRACT_NOT_FOUND],
    ),
    Operation(
        "getContract",
        "GET /contracts/{contractNo}",
        "Get a contract's addresses, doors, barriers and cameras",
        response=schemas.Contract,
        errors=[Code.CONTRACT_NOT_FOUND],
    ),
    Operation(
        "openDoor",
        "POST /doors/{doorId}/open",
        "Trigger the relay of a door or barrier",
        request=schemas.DoorCommand,
        errors=[Code.NOT_FOUND, Code.COMMAND_EXPIRED, Code.DEVICE_UNREACHABLE],
    ),
    Operation(
        "getDoorSnapshot",
        "GET /doors/{doorId}/snapshot",
        "Get the panel's current picture",
        returns_jpeg=True,
        errors=[Code.NOT_FOUND, Code.DEVICE_UNREACHABLE],
    ),
    Operation(
        "getCameraSnapshot",
        "GET /cameras/{cameraId}/snapshot",
        "Get the camera's current picture",
        returns_jpeg=True,
        errors=[Code.NOT_FOUND, Code.DEVICE_UNREACHABLE],
    ),
    Operation(
        "negotiateCallVideo",
        "POST /calls/{callId}/video",
        "Answer a phone's receive-only video offer",
        request=schemas.MediaOffer,
        response=schemas.MediaAnswer,
        errors=[Code.CALL_GONE, Code.DEVICE_UNREACHABLE],
    ),
    Operation(
        "negotiateCallAudio",
        "POST /calls/{callId}/audio",
        "Answer the two-way audio offer of the phone that accepted the call",
        request=schemas.MediaOffer,
        response=schemas.MediaAnswer,
        errors=[Code.CALL_GONE, Code.DEVICE_UNREACHABLE],
    ),
    Operation(
        "closeCallMedia",
        "DELETE /calls/{callId}/peers/{peerId}",
        "Close one phone's video and audio; succeeds when there is none",
    ),
    Operation(
        "endCall",
        "DELETE /calls/{callId}",
        "Hang up the panel and close all media; succeeds for an ended or unknown call",
    ),
    Operation(
        "armFaceEnrolment",
        "POST /doors/{doorId}/face-enrolments",
        "Make the panel capture the next face",
        request=schemas.FaceEnrolment,
        errors=[Code.NOT_FOUND, Code.PANEL_BUSY, Code.DEVICE_UNREACHABLE],
    ),
    Operation(
        "getFacePhoto",
        "GET /credentials/{credentialId}/photo",
        "Get the photo captured at enrolment",
        returns_jpeg=True,
        errors=[Code.NOT_FOUND],
    ),
    Operation(
        "putCredential",
        "PUT /credentials/{credentialId}",
        "Store a credential; a version that is not newer succeeds without effect",
        request=schemas.OperatorCredential,
    ),
    Operation(
        "deleteCredential",
        "DELETE /credentials/{credentialId}",
        "Delete a credential with its face and armed enrolment; succeeds for an unknown id",
        query_parameters=["version"],
    ),
]
