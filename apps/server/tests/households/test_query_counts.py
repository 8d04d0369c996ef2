from functools import partial

import pytest

from kalitka.core.settings import OperatorId
from tests.support.access import add_vehicle, create_pass, invite_member


@pytest.mark.parametrize(
    "path", ["/family", "/faces", "/passes", "/vehicles", "/barrier-log", "/door-log"]
)
def test_query_count_does_not_grow_with_the_list(
    holder_client, member_client, address, enrol_face, simulator, contract, count_queries, path
):
    list_items = partial(holder_client.list_items, path)
    initial_count = count_queries(list_items)
    holder_client.link_contract(simulator.create_contract(OperatorId.OP_B))
    enrol_face(member_client)
    for digit in range(2):
        invite_member(holder_client, address, f"+7912000010{digit}")
        vehicle = add_vehicle(holder_client, address, f"А10{digit}ВС77")
        simulator.scan_plate(contract.contract_no, vehicle["plate"])
        simulator.enter_code(contract.contract_no, create_pass(holder_client, address)["code"])

    assert count_queries(list_items) == initial_count
