import pytest

from tests.support.doors import open_door

pytestmark = pytest.mark.parametrize(
    "path", ["/barrier-log", "/door-log", "/faces", "/family", "/vehicles"]
)


@pytest.fixture
def first_address_item(holder_client, member, vehicle, door, simulator, contract, path):
    open_door(holder_client, door)
    simulator.scan_plate(contract.contract_no, vehicle["plate"])
    [item] = holder_client.list_items(path)
    return item


def test_list_omits_the_holders_other_address(holder_client, simulator, first_address_item, path):
    second_address = holder_client.link_contract(simulator.create_contract())

    items = holder_client.list_items(path, addressId=second_address["id"])

    assert first_address_item not in items


def test_blank_address_id_selects_every_address(holder_client, first_address_item, path):
    assert holder_client.list_items(path, addressId="") == [first_address_item]
