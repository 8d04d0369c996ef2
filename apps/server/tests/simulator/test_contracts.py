import pytest

from kalitka.core.settings import OperatorId
from kalitka.integrations.operator.errors import ContractNotFoundError, WrongCredentialsError
from tests.support.devices import read_sms_code
from tests.support.simulator_server import run_simulator_server


@pytest.fixture
def sms_code(operator_client, simulator, contract):
    operator_client.send_contract_code(contract.contract_no)
    return read_sms_code(simulator, contract.phone)


def get_address(operator_client, contract):
    return operator_client.get_contract(contract.contract_no).addresses[0]


def test_password_returns_the_contract(operator_client, contract):
    result = operator_client.verify_contract(contract.contract_no, password=contract.password)

    assert [(address.street, address.flat) for address in result.addresses] == [
        ("Lesnaya 12", "48")
    ]


def test_wrong_password_is_refused(operator_client, contract):
    with pytest.raises(WrongCredentialsError):
        operator_client.verify_contract(contract.contract_no, password="wrong")


def test_sms_code_is_single_use(operator_client, contract, sms_code):
    operator_client.verify_contract(contract.contract_no, sms_code=sms_code)

    with pytest.raises(WrongCredentialsError):
        operator_client.verify_contract(contract.contract_no, sms_code=sms_code)


def test_sms_code_expires(operator_client, contract, sms_code, advance_clock):
    advance_clock(minutes=5)

    with pytest.raises(WrongCredentialsError):
        operator_client.verify_contract(contract.contract_no, sms_code=sms_code)


def test_other_operators_contract_is_not_found(operator_client, simulator):
    contract = simulator.create_contract(OperatorId.OP_B)

    with pytest.raises(ContractNotFoundError):
        operator_client.get_contract(contract.contract_no)


def test_terminated_contract_is_not_found(operator_client, simulator, contract):
    simulator.terminate_contract(contract.contract_no)

    with pytest.raises(ContractNotFoundError):
        operator_client.get_contract(contract.contract_no)


def test_owner_change_advances_owner_since(operator_client, simulator, contract):
    simulator.change_owner(contract.contract_no)

    assert operator_client.get_contract(contract.contract_no).owner_since > contract.owner_since


def test_neighbours_share_all_equipment_except_the_personal_camera(contract, neighbour_contract):
    own_cameras = dict(contract.camera_ids.items() - neighbour_contract.camera_ids.items())

    assert contract.door_ids == neighbour_contract.door_ids
    assert list(own_cameras) == ["living-room"]


def test_russian_building_has_russian_names(operator_client, simulator):
    address = get_address(operator_client, simulator.create_contract(language="ru"))

    assert (address.street, address.doors[0].name) == ("Лесная, 12", "Подъезд 2")


def test_overridden_door_name_applies_to_one_contract(operator_client, simulator, contract):
    other_contract = simulator.create_contract(door_names={"entrance": "North wing"})

    assert get_address(operator_client, other_contract).doors[0].name == "North wing"
    assert get_address(operator_client, contract).doors[0].name == "Entrance 2"


def test_equipment_change_installs_and_removes_doors(operator_client, simulator, contract):
    simulator.change_equipment(contract.contract_no, doors={"gate": None, "cellar": "Cellar"})

    door_names = [door.name for door in get_address(operator_client, contract).doors]
    assert door_names == ["Entrance 2", "Barrier", "Cellar"]


def test_contract_survives_a_restart(webhook_stub, mediamtx_ports, tmp_path):
    state_path = tmp_path / "state.json"
    with run_simulator_server(webhook_stub.url, mediamtx_ports, state_path) as server:
        contract = server.control.create_contract(language="ru")

    with run_simulator_server(webhook_stub.url, mediamtx_ports, state_path) as server:
        assert server.control.list_contracts() == [contract]
