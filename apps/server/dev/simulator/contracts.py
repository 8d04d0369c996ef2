"""Creation, verification and changes of contracts."""

import secrets
from datetime import UTC, datetime, timedelta

from dev.simulator.buildings import BUILDINGS, TIME_ZONE
from dev.simulator.equipment import install_equipment, upsert_camera, upsert_door
from dev.simulator.errors import SimulatorError
from dev.simulator.schemas import (
    ContractLogin,
    ContractRequest,
    EquipmentChangeRequest,
    NewContractRequest,
    SmsRequest,
)
from dev.simulator.sms import receive_sms
from dev.simulator.state import AddressRecord, ContractRecord, SimulatorState
from kalitka.core.settings import OperatorId
from kalitka.integrations.operator.events import ContractChanged
from kalitka.integrations.operator.schemas import (
    Contract,
    ContractAddress,
    ContractVerification,
    OperatorErrorCode,
)

# The ranges differ, so a contract number alone identifies a contract in the control API.
FIRST_CONTRACT_NUMBERS = {OperatorId.OP_A: 100_001, OperatorId.OP_B: 200_001}
DEFAULT_OWNERSHIP_DURATION = timedelta(days=365)
SMS_CODE_LIFETIME = timedelta(minutes=5)


def create_contract(state: SimulatorState, request: NewContractRequest) -> ContractLogin:
    template = BUILDINGS[request.operator]
    operator_contracts = [
        record for record in state.contracts.values() if record.operator is request.operator
    ]
    contract_no = str(FIRST_CONTRACT_NUMBERS[request.operator] + len(operator_contracts))
    flat_number = template.first_flat_number + sum(
        len(record.addresses) for record in operator_contracts
    )
    contract = ContractRecord(
        operator=request.operator,
        contract_no=contract_no,
        password=request.password or _generate_password(),
        phone=request.phone or f"+79030{contract_no}",
        owner_since=request.owner_since or datetime.now(UTC) - DEFAULT_OWNERSHIP_DURATION,
        addresses=[
            AddressRecord(
                id=f"{contract_no}.address.{index}",
                label=request.label or template.labels[request.language],
                street=request.street or template.streets[request.language],
                flat=request.flat or str(flat_number + index),
            )
            for index in range(request.address_count)
        ],
        door_ids={},
        camera_ids={},
    )
    install_equipment(state.operators[request.operator], contract, request)
    state.contracts[contract_no] = contract
    return ContractLogin(contract_no=contract_no, password=contract.password)


def get_active_contract(
    state: SimulatorState, operator: OperatorId, contract_no: str
) -> ContractRecord:
    contract = state.get_contract(contract_no)
    if contract.operator is not operator or contract.is_terminated:
        raise SimulatorError(
            OperatorErrorCode.CONTRACT_NOT_FOUND,
            f"contract_no={contract_no} is not active at operator={operator}",
        )
    return contract


def describe_contract(state: SimulatorState, contract: ContractRecord) -> Contract:
    doors = [state.get_door(contract, key) for key in contract.door_ids]
    cameras = [state.get_camera(contract, key) for key in contract.camera_ids]
    return Contract(
        contract_no=contract.contract_no,
        owner_since=contract.owner_since,
        addresses=[
            ContractAddress(**dict(address), time_zone=TIME_ZONE, doors=doors, cameras=cameras)
            for address in contract.addresses
        ],
    )


def send_contract_code(state: SimulatorState, contract: ContractRecord) -> None:
    contract.sms_code = f"{secrets.randbelow(1_000_000):06d}"
    contract.sms_code_expires_at = datetime.now(UTC) + SMS_CODE_LIFETIME
    text = f"{contract.sms_code} is your code to link your contract to Kalitka."
    receive_sms(state, SmsRequest(phone=contract.phone, text=text))


def verify_contract(contract: ContractRecord, verification: ContractVerification) -> None:
    if verification.password == contract.password:
        return
    expires_at = contract.sms_code_expires_at
    has_valid_code = expires_at is not None and datetime.now(UTC) < expires_at
    if not has_valid_code or verification.sms_code != contract.sms_code:
        raise SimulatorError(
            OperatorErrorCode.WRONG_CREDENTIALS,
            f"Wrong password or SMS code for contract_no={contract.contract_no}",
        )
    contract.sms_code = contract.sms_code_expires_at = None


def terminate_contract(state: SimulatorState, request: ContractRequest) -> None:
    contract = state.get_contract(request.contract_no)
    contract.is_terminated = True
    queue_change_event(state, contract)


def change_owner(state: SimulatorState, request: ContractRequest) -> ContractLogin:
    contract = state.get_contract(request.contract_no)
    contract.owner_since = datetime.now(UTC)
    contract.password = _generate_password()
    queue_change_event(state, contract)
    return ContractLogin(contract_no=contract.contract_no, password=contract.password)


def change_equipment(state: SimulatorState, request: EquipmentChangeRequest) -> None:
    contract = state.get_contract(request.contract_no)
    operator = state.operators[contract.operator]
    for key, name in request.doors.items():
        if name is None:
            contract.door_ids.pop(key, None)
        else:
            upsert_door(operator, contract, key, name)
    for key, name in request.cameras.items():
        if name is None:
            contract.camera_ids.pop(key, None)
        else:
            upsert_camera(operator, contract, key, name)
    queue_change_event(state, contract)


def queue_change_event(state: SimulatorState, contract: ContractRecord) -> None:
    event = ContractChanged(occurred_at=datetime.now(UTC), contract_no=contract.contract_no)
    state.queue_event(contract.operator, event)


def _generate_password() -> str:
    return secrets.token_hex(4)
