"""Panel calls and the lifetime of their media connections."""

from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from dev.simulator.errors import SimulatorError
from dev.simulator.media.connection import MediaConnection
from dev.simulator.media.footage import read_visitor_photo
from dev.simulator.schemas import CallStatus, DoorRequest, MediaKind, MediaSessionStatus
from dev.simulator.state import MAX_LOG_LENGTH, PanelCall, SimulatorState
from kalitka.core.settings import OperatorId
from kalitka.integrations.operator.events import CallEnded, CallEndReason, CallStarted
from kalitka.integrations.operator.schemas import OperatorErrorCode

# Longer than the server's ring timeout and talk limit together, so the server ends calls first.
MAX_CALL_DURATION = timedelta(minutes=5)


def start_call(state: SimulatorState, request: DoorRequest) -> CallStatus:
    contract = state.get_contract(request.contract_no)
    call = PanelCall(
        id=str(uuid4()),
        operator=contract.operator,
        contract_no=contract.contract_no,
        door_id=state.get_door(contract, request.door).id,
        started_at=datetime.now(UTC),
    )
    state.calls[call.id] = call
    if len(state.calls) > MAX_LOG_LENGTH:
        close_call(state.calls.pop(next(iter(state.calls))))
    event = CallStarted(
        occurred_at=call.started_at,
        call_id=call.id,
        door_id=call.door_id,
        contract_no=contract.contract_no,
        address_id=contract.addresses[0].id,
        snapshot=read_visitor_photo(),
    )
    state.queue_event(contract.operator, event)
    return describe_call(call)


def get_call(state: SimulatorState, call_id: str) -> PanelCall:
    if call_id not in state.calls:
        raise SimulatorError(OperatorErrorCode.NOT_FOUND, f"call_id={call_id} does not exist")
    return state.calls[call_id]


def find_active_call(state: SimulatorState, operator: OperatorId, call_id: str) -> PanelCall | None:
    call = state.calls.get(call_id)
    return call if call and call.is_active and call.operator is operator else None


def describe_call(call: PanelCall) -> CallStatus:
    return CallStatus(
        call_id=call.id,
        contract_no=call.contract_no,
        door_id=call.door_id,
        is_active=call.is_active,
        media_sessions=[
            MediaSessionStatus(
                peer_id=peer_id,
                kind=kind,
                received_audio=connection.measure_audio() if connection.measure_audio else None,
            )
            for (peer_id, kind), connection in call.connections.items()
        ],
    )


def attach_connection(
    call: PanelCall, peer_id: UUID, kind: MediaKind, connection: MediaConnection
) -> None:
    if not call.is_active:
        connection.close()
        raise SimulatorError(
            OperatorErrorCode.CALL_GONE, f"call_id={call.id} ended during negotiation"
        )
    if previous_connection := call.connections.get((peer_id, kind)):
        previous_connection.close()
    call.connections[peer_id, kind] = connection


def disconnect_peer(call: PanelCall, peer_id: UUID) -> None:
    for connected_peer_id, kind in list(call.connections):
        if connected_peer_id == peer_id:
            call.connections.pop((peer_id, kind)).close()


def close_call(call: PanelCall) -> None:
    call.is_active = False
    for connection in call.connections.values():
        connection.close()
    call.connections.clear()


def end_call_on_site(state: SimulatorState, call: PanelCall, reason: CallEndReason) -> None:
    close_call(call)
    event = CallEnded(occurred_at=datetime.now(UTC), call_id=call.id, reason=reason)
    state.queue_event(call.operator, event)


def end_expired_calls(state: SimulatorState) -> None:
    cutoff = datetime.now(UTC) - MAX_CALL_DURATION
    for call in state.calls.values():
        if call.is_active and call.started_at <= cutoff:
            end_call_on_site(state, call, CallEndReason.TIMED_OUT)
