"""The operator API, served once for each operator under /operators/<operator>."""

from datetime import UTC, datetime
from uuid import UUID

from flask import Blueprint, Response, after_this_request, request

from dev.simulator import calls, contracts, credentials, doors, faces
from dev.simulator.equipment import get_online_device
from dev.simulator.errors import SimulatorError
from dev.simulator.media.footage import PANEL_STREAM_PATH, capture_frame
from dev.simulator.routes.context import build_response, get_simulator, parse_body
from dev.simulator.schemas import MediaKind, OperatorMode
from dev.simulator.settings import get_api_token
from kalitka.core.settings import OperatorId
from kalitka.integrations.operator.schemas import (
    ContractCodeRequest,
    ContractVerification,
    DoorCommand,
    FaceEnrolment,
    MediaAnswer,
    MediaOffer,
    OperatorCredential,
    OperatorErrorCode,
)

GARBAGE_REPLY = "<html><body>Scheduled maintenance</body></html>"

blueprint = Blueprint("operator_api", __name__)


@blueprint.before_request
def authenticate_request() -> None:
    operator = OperatorId(str(request.blueprint))
    if request.headers.get("Authorization") != f"Bearer {get_api_token(operator)}":
        raise SimulatorError(OperatorErrorCode.UNAUTHORIZED, f"Wrong token for operator={operator}")


@blueprint.before_request
def apply_operator_mode() -> None:
    operator = OperatorId(str(request.blueprint))
    mode = get_simulator().wait_while_hanging(operator)
    if mode is OperatorMode.DOWN:
        raise SimulatorError(OperatorErrorCode.UNAVAILABLE, f"operator={operator} is down")
    if mode is OperatorMode.GARBAGE:
        after_this_request(lambda _response: Response(GARBAGE_REPLY))


@blueprint.post("/contract-codes")
def send_contract_code(operator: OperatorId) -> Response:
    body = parse_body(ContractCodeRequest)
    with get_simulator().lock_state(persist=True) as state:
        contract = contracts.get_active_contract(state, operator, body.contract_no)
        contracts.send_contract_code(state, contract)
    return build_response()


@blueprint.post("/contract-verifications")
def verify_contract(operator: OperatorId) -> Response:
    body = parse_body(ContractVerification)
    with get_simulator().lock_state(persist=True) as state:
        contract = contracts.get_active_contract(state, operator, body.contract_no)
        contracts.verify_contract(contract, body)
        return build_response(contracts.describe_contract(state, contract))


@blueprint.get("/contracts/<contract_no>")
def get_contract(operator: OperatorId, contract_no: str) -> Response:
    with get_simulator().lock_state() as state:
        contract = contracts.get_active_contract(state, operator, contract_no)
        return build_response(contracts.describe_contract(state, contract))


@blueprint.post("/doors/<door_id>/open")
def open_door(operator: OperatorId, door_id: str) -> Response:
    command = parse_body(DoorCommand)
    with get_simulator().lock_state() as state:
        doors.execute_door_command(state, operator, door_id, command)
    return build_response()


@blueprint.get("/doors/<door_id>/snapshot")
def get_door_snapshot(operator: OperatorId, door_id: str) -> Response:
    with get_simulator().lock_state() as state:
        get_online_device(state.operators[operator].doors, door_id)
    return Response(capture_frame(PANEL_STREAM_PATH, datetime.now(UTC)), mimetype="image/jpeg")


@blueprint.get("/cameras/<camera_id>/snapshot")
def get_camera_snapshot(operator: OperatorId, camera_id: str) -> Response:
    with get_simulator().lock_state() as state:
        camera = get_online_device(state.operators[operator].cameras, camera_id)
    return Response(capture_frame(camera.stream_path, datetime.now(UTC)), mimetype="image/jpeg")


@blueprint.post("/calls/<call_id>/video", defaults={"kind": "video"})
@blueprint.post("/calls/<call_id>/audio", defaults={"kind": "audio"})
def negotiate_call_media(operator: OperatorId, call_id: str, kind: MediaKind) -> Response:
    offer = parse_body(MediaOffer)
    simulator = get_simulator()
    with simulator.lock_state() as state:
        call = calls.find_active_call(state, operator, call_id)
    if call is None:
        raise SimulatorError(OperatorErrorCode.CALL_GONE, f"call_id={call_id} is not active")
    connection = simulator.media_connectors[kind](offer.sdp)
    with simulator.lock_state():
        calls.attach_connection(call, offer.peer_id, kind, connection)
    return build_response(MediaAnswer(sdp=connection.answer_sdp))


@blueprint.delete("/calls/<call_id>/peers/<uuid:peer_id>")
def close_call_media(operator: OperatorId, call_id: str, peer_id: UUID) -> Response:
    with get_simulator().lock_state() as state:
        if call := calls.find_active_call(state, operator, call_id):
            calls.disconnect_peer(call, peer_id)
    return build_response()


@blueprint.delete("/calls/<call_id>")
def end_call(operator: OperatorId, call_id: str) -> Response:
    with get_simulator().lock_state() as state:
        if call := calls.find_active_call(state, operator, call_id):
            calls.close_call(call)
    return build_response()


@blueprint.post("/doors/<door_id>/face-enrolments")
def arm_face_enrolment(operator: OperatorId, door_id: str) -> Response:
    enrolment = parse_body(FaceEnrolment)
    with get_simulator().lock_state(persist=True) as state:
        faces.arm_enrolment(state.operators[operator], door_id, enrolment)
    return build_response()


@blueprint.get("/credentials/<uuid:credential_id>/photo")
def get_face_photo(operator: OperatorId, credential_id: UUID) -> Response:
    with get_simulator().lock_state() as state:
        photo = faces.get_face_photo(state.operators[operator], credential_id)
    return Response(photo, mimetype="image/jpeg")


@blueprint.put("/credentials/<uuid:credential_id>")
def put_credential(operator: OperatorId, credential_id: UUID) -> Response:
    credential = parse_body(OperatorCredential)
    if credential.id != credential_id:
        raise SimulatorError(
            OperatorErrorCode.INVALID_REQUEST, f"id={credential.id} differs from the path"
        )
    with get_simulator().lock_state(persist=True) as state:
        credentials.put_credential(state.operators[operator], credential)
    return build_response()


@blueprint.delete("/credentials/<uuid:credential_id>")
def delete_credential(operator: OperatorId, credential_id: UUID) -> Response:
    version = request.args.get("version", type=int)
    if version is None:
        raise SimulatorError(OperatorErrorCode.INVALID_REQUEST, "version must be an integer")
    with get_simulator().lock_state(persist=True) as state:
        credentials.delete_credential(state.operators[operator], credential_id, version)
    return build_response()
