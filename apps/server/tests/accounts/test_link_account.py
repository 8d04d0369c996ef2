import pytest

from dev.simulator.schemas import OperatorMode
from kalitka.core.settings import OperatorId
from tests.support.concurrency import run_in_parallel
from tests.support.devices import build_link_body, read_sms_code
from tests.support.responses import read_error


def post_link(client, contract, **overrides):
    return client.post("/accounts/link", json=build_link_body(contract, **overrides))


def request_link_code(client, contract_no):
    return client.post("/accounts/link-code", json={"operator": "opA", "contractNo": contract_no})


@pytest.mark.parametrize("operator", OperatorId)
def test_password_links_every_address_of_the_contract(stranger_client, simulator, operator):
    contract = simulator.create_contract(operator, address_count=2)

    response = post_link(stranger_client, contract)

    assert len(response.json["addresses"]) == 2
    assert stranger_client.list_items("/addresses") == response.json["addresses"]


def test_linked_account_is_listed_with_the_holder_role(holder_client, contract):
    [account] = holder_client.list_items("/accounts")

    assert (account["contractNo"], account["role"]) == (contract.contract_no, "holder")


def test_sms_code_links_the_contract(stranger_client, contract, simulator):
    request_link_code(stranger_client, contract.contract_no)
    code = read_sms_code(simulator, contract.phone)

    assert post_link(stranger_client, contract, password=None, code=code).status_code == 201


def test_number_pasted_from_a_bill_is_accepted(stranger_client, contract):
    pasted_number = f"№ {contract.contract_no[:3]}\u00a0{contract.contract_no[3:]}\n"

    assert post_link(stranger_client, contract, contractNo=pasted_number).status_code == 201


def test_password_with_a_trailing_space_is_accepted(stranger_client, contract):
    response = post_link(stranger_client, contract, password=f"{contract.password} ")

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"password": "wrong"}, "wrong_contract_password"),
        ({"contractNo": "0"}, "wrong_contract_password"),
        ({"password": None, "code": "1"}, "wrong_contract_code"),
        ({"password": None}, "invalid_input"),
    ],
)
def test_wrong_credentials_have_their_own_code(stranger_client, contract, overrides, expected_code):
    assert post_link(stranger_client, contract, **overrides).json["code"] == expected_code


def test_code_request_does_not_reveal_an_unknown_contract(stranger_client):
    assert request_link_code(stranger_client, "0").status_code == 204


def test_holder_cannot_link_the_contract_twice(holder_client, contract):
    response = post_link(holder_client, contract)

    assert read_error(response) == (409, "contract_already_linked")


def test_contract_has_one_holder(holder_client, stranger_client, contract):
    response = post_link(stranger_client, contract)

    assert read_error(response) == (409, "contract_has_holder")


def test_wrong_password_does_not_reveal_a_holder(holder_client, stranger_client, contract):
    assert post_link(stranger_client, contract, password="wrong").status_code == 400


def test_parallel_links_create_one_account(stranger_client, contract):
    responses = run_in_parallel([lambda: post_link(stranger_client, contract)] * 5)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]


def test_operator_outage_has_its_own_code(stranger_client, contract, simulator):
    simulator.set_mode(contract.operator, OperatorMode.DOWN)

    response = post_link(stranger_client, contract)

    assert read_error(response) == (502, "operator_unavailable")


def test_attempts_are_limited_per_user(stranger_client, contract):
    for index in range(10):
        post_link(stranger_client, contract, contractNo=str(index))

    assert post_link(stranger_client, contract).status_code == 429


def test_attempts_are_limited_per_contract(sign_in, stranger_client, contract):
    for client in (sign_in("+79120000011"), sign_in("+79120000012")):
        for _ in range(10):
            post_link(client, contract, password="wrong")

    assert post_link(stranger_client, contract).status_code == 429


def test_code_requests_are_limited_per_contract(stranger_client, contract, simulator):
    for _ in range(6):
        request_link_code(stranger_client, contract.contract_no)

    assert len(simulator.list_sms_texts(contract.phone)) == 5
