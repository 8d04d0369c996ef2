"""External ids are unique only within one operator. The household belongs to opA."""

from kalitka.accounts.service import add_account
from kalitka.core.database import commit_transaction
from kalitka.core.settings import OperatorId
from kalitka.integrations.clients import get_operator_client
from kalitka.integrations.operator.events import DoorStatusChanged
from tests.support.actors import Actor
from tests.support.storage import dump_database, list_changed_tables
from tests.support.webhooks import build_event, post_webhook, sign_event


def link_duplicate_contract(app, household):
    """Give the stranger an opB contract with the same external ids and different names."""
    with app.app_context():
        contract = get_operator_client(OperatorId.OP_A).get_contract(household.contract.contract_no)
        for address in contract.addresses:
            for device in [*address.doors, *address.cameras]:
                device.name = "Renamed"
        add_account(household.clients[Actor.STRANGER].caller.user_id, OperatorId.OP_B, contract)
        commit_transaction()


def list_rows(dump):
    return {(table_name, str(row)) for table_name, rows in dump.items() for row in rows}


def test_event_naming_the_other_operators_equipment_is_ignored(app, anonymous_client, event):
    dump = dump_database(app)

    response = post_webhook(anonymous_client, sign_event(event, OperatorId.OP_B))

    assert response.status_code == 204
    assert list_changed_tables(app, dump) <= {"webhook_receipts", "call_webhook_states"}


def test_event_with_colliding_ids_does_not_reach_the_other_operators_household(
    app, anonymous_client, household, event, socket_events
):
    household_rows = list_rows(dump_database(app))
    link_duplicate_contract(app, household)

    post_webhook(anonymous_client, sign_event(event, OperatorId.OP_B))

    assert household_rows <= list_rows(dump_database(app))
    assert socket_events.list_changed_resources(household.clients[Actor.HOLDER]) == []


def test_operator_cannot_consume_the_others_webhook_id(app, anonymous_client, household):
    event = build_event(household, DoorStatusChanged)
    post_webhook(anonymous_client, sign_event(event, OperatorId.OP_B, webhook_id="same"))

    post_webhook(anonymous_client, sign_event(event, OperatorId.OP_A, webhook_id="same"))

    assert "doors" in list_changed_tables(app, household.dump)
