import pytest

from dev.seed.__main__ import seed_database
from dev.seed.logins import SEEDED_PHONE, UNLINKED_CONTRACT
from tests.support.devices import sign_in_device
from tests.support.responses import list_values
from tests.support.storage import clear_database, clear_redis


@pytest.fixture(scope="module")
def simulator(simulator_server):
    """Seeding is slow, so these tests share one seeded simulator and database."""
    yield simulator_server.control
    simulator_server.runtime.reset_state()


@pytest.fixture(scope="module")
def resident_client(running_app, simulator):
    clear_database(running_app)
    clear_redis(running_app)
    with running_app.app_context():
        seed_database(simulator)
    return sign_in_device(running_app, simulator, SEEDED_PHONE)


def test_seeded_history_has_every_kind_of_entry(resident_client):
    def collect_values(path, field):
        return set(list_values(resident_client, path, field))

    assert collect_values("/calls", "state") == {"answered", "missed", "opened"}
    assert collect_values("/events", "type") == {"motion", "person", "vehicle"}
    assert collect_values("/passes", "state") == {"active", "expired", "revoked"}
    assert collect_values("/door-log", "method") == {"app", "call", "face", "guest"}
    assert collect_values("/barrier-log", "source") == {"resident", "guest", "emergency", "denied"}


def test_resident_can_add_the_unlinked_contract_to_two_seeded_addresses(resident_client):
    resident_client.link_contract(UNLINKED_CONTRACT)

    addresses = resident_client.list_items("/addresses")
    assert {address["label"]: address["role"] for address in addresses} == {
        "Home": "holder",
        "Parents": "family",
        "Studio": "holder",
    }


def test_seeded_credentials_open_at_the_simulator(resident_client, simulator):
    contract_no = simulator.list_contracts()[0].contract_no
    guest_pass = resident_client.list_items("/passes", state="active")[0]
    vehicle = resident_client.list_items("/vehicles")[0]

    assert simulator.enter_code(contract_no, guest_pass["code"])
    assert simulator.scan_plate(contract_no, vehicle["plate"])
    assert simulator.scan_face(contract_no)


def test_seeded_member_is_named(resident_client):
    assert list_values(resident_client, "/family", "name") == ["Mikhail", None]


def test_second_run_changes_nothing(running_app, resident_client, simulator):
    expected = (resident_client.list_items("/calls"), simulator.list_contracts())

    with running_app.app_context():
        seed_database(simulator)

    assert (resident_client.list_items("/calls"), simulator.list_contracts()) == expected
