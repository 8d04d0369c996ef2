import pytest

from dev.seed.__main__ import seed_database
from dev.seed.logins import SEEDED_PHONE, UNLINKED_CONTRACT


@pytest.fixture
def resident_client(app, simulator, sign_in):
    with app.app_context():
        seed_database(simulator)
    return sign_in(SEEDED_PHONE)


def test_resident_can_add_the_unlinked_contract_to_two_seeded_addresses(resident_client):
    resident_client.link_contract(UNLINKED_CONTRACT)

    addresses = resident_client.list_items("/addresses")
    assert {address["label"]: address["role"] for address in addresses} == {
        "Home": "holder",
        "Parents": "family",
        "Studio": "holder",
    }
