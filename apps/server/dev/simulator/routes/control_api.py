"""The control API. A route returns after the server has answered the webhooks that it caused."""

from collections.abc import Callable
from itertools import islice

from flask import Blueprint, Response, request

from dev.simulator import calls, contracts, doors, equipment, faces, schemas, sms
from dev.simulator.routes.context import BodyT, build_response, get_simulator, parse_body
from dev.simulator.state import SimulatorState

RECENT_SMS_COUNT = 50

blueprint = Blueprint("control_api", __name__, url_prefix="/control")


def _add_action_route(
    path: str,
    schema: type[BodyT],
    action: Callable[[SimulatorState, BodyT], object],
    *,
    persist: bool = False,
) -> None:
    """Serve POST `path` by applying `action` to the locked state and the parsed body."""

    def run_action() -> Response:
        body = parse_body(schema)
        with get_simulator().lock_state(persist=persist) as state:
            return build_response(action(state, body))

    blueprint.add_url_rule(path, action.__name__, run_action, methods=["POST"])


_add_action_route("/sms", schemas.SmsRequest, sms.receive_sms)
_add_action_route("/calls", schemas.DoorRequest, calls.start_call)
_add_action_route("/keypad-entries", schemas.KeypadRequest, doors.enter_code)
_add_action_route("/barrier-events", schemas.BarrierRequest, doors.scan_plate)
_add_action_route("/camera-events", schemas.CameraEventRequest, equipment.detect_camera_event)
_add_action_route("/contracts", schemas.NewContractRequest, contracts.create_contract, persist=True)
_add_action_route(
    "/contract-terminations", schemas.ContractRequest, contracts.terminate_contract, persist=True
)
_add_action_route("/owner-changes", schemas.ContractRequest, contracts.change_owner, persist=True)
_add_action_route(
    "/equipment-changes", schemas.EquipmentChangeRequest, contracts.change_equipment, persist=True
)
_add_action_route(
    "/door-statuses", schemas.DoorStatusRequest, equipment.set_door_status, persist=True
)
_add_action_route(
    "/camera-statuses", schemas.CameraStatusRequest, equipment.set_camera_status, persist=True
)
_add_action_route("/face-scans", schemas.FaceScanRequest, faces.scan_face, persist=True)
_add_action_route(
    "/enrolment-confirmations", schemas.ContractRequest, faces.confirm_enrolment, persist=True
)
_add_action_route(
    "/enrolment-failures", schemas.EnrolmentFailureRequest, faces.fail_enrolment, persist=True
)


@blueprint.get("/sms")
def list_sms_messages() -> Response:
    phone = request.args.get("phone")
    with get_simulator().lock_state() as state:
        if phone is None:
            return build_response(list(islice(state.sms_messages, RECENT_SMS_COUNT)))
        # An unescaped plus sign in a query string is decoded as a space.
        phone = phone.replace(" ", "+")
        return build_response(
            [{"text": message.text} for message in state.sms_messages if message.phone == phone]
        )


@blueprint.get("/contracts")
def list_contracts() -> Response:
    with get_simulator().lock_state() as state:
        return build_response(list(state.contracts.values()))


@blueprint.get("/contracts/<contract_no>")
def get_contract(contract_no: str) -> Response:
    with get_simulator().lock_state() as state:
        return build_response(state.get_contract(contract_no))


@blueprint.get("/contracts/<contract_no>/equipment")
def get_equipment(contract_no: str) -> Response:
    with get_simulator().lock_state() as state:
        contract = state.get_contract(contract_no)
        doors_by_key = {key: state.get_door(contract, key) for key in contract.door_ids}
        cameras_by_key = {key: state.get_camera(contract, key) for key in contract.camera_ids}
        return build_response({"doors": doors_by_key, "cameras": cameras_by_key})


@blueprint.get("/calls")
def list_active_calls() -> Response:
    with get_simulator().lock_state() as state:
        return build_response(
            [calls.describe_call(call) for call in state.calls.values() if call.is_active]
        )


@blueprint.get("/calls/<call_id>")
def get_call(call_id: str) -> Response:
    with get_simulator().lock_state() as state:
        return build_response(calls.describe_call(calls.get_call(state, call_id)))


@blueprint.post("/calls/<call_id>/end")
def end_call(call_id: str) -> Response:
    body = parse_body(schemas.CallEndRequest)
    with get_simulator().lock_state() as state:
        calls.end_call_on_site(state, calls.get_call(state, call_id), body.reason)
    return build_response()


@blueprint.get("/door-commands")
def list_door_commands() -> Response:
    with get_simulator().lock_state() as state:
        return build_response(list(state.door_commands))


@blueprint.get("/credentials")
def list_credentials() -> Response:
    with get_simulator().lock_state() as state:
        operators = state.operators.values()
        return build_response(
            [credential for operator in operators for credential in operator.credentials.values()]
        )


@blueprint.get("/faces")
def list_faces() -> Response:
    with get_simulator().lock_state() as state:
        operators = state.operators.values()
        return build_response([face for operator in operators for face in operator.faces.values()])


@blueprint.get("/operator-modes")
def get_operator_modes() -> Response:
    with get_simulator().lock_state() as state:
        return build_response({name: operator.mode for name, operator in state.operators.items()})


@blueprint.post("/operator-modes")
def set_operator_mode() -> Response:
    body = parse_body(schemas.ModeRequest)
    get_simulator().set_mode(body.operator, body.mode)
    return build_response()


@blueprint.get("/webhooks")
def list_webhooks() -> Response:
    return build_response(get_simulator().webhooks.list_deliveries())


@blueprint.post("/webhooks")
def send_webhook() -> Response:
    body = parse_body(schemas.WebhookRequest)
    return build_response(get_simulator().webhooks.send_event(body.operator, body.event))


@blueprint.post("/webhooks/<webhook_id>/repeat")
def repeat_webhook(webhook_id: str) -> Response:
    return build_response(get_simulator().webhooks.repeat_delivery(webhook_id))


@blueprint.post("/webhook-retries")
def retry_webhooks() -> Response:
    get_simulator().webhooks.retry_pending_deliveries()
    return build_response()
