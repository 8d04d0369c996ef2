from sqlalchemy import insert

from dev.environment import REPOSITORY_DIRECTORY
from kalitka.auth.models import DeviceSession
from kalitka.core.database import Model
from kalitka.core.task_queue import celery
from tests.support.actors import Actor
from tests.support.storage import dump_database, execute_statement

SECURITY_PAGE_PATH = REPOSITORY_DIRECTORY / "docs" / "security.md"
EQUIPMENT_TABLES = {"doors", "cameras"}
# Each of these has a bounded number of rows for a user or a household.
CURRENT_STATE_TABLES = EQUIPMENT_TABLES | {
    "address_cameras",
    "address_doors",
    "addresses",
    "credentials",
    "device_sessions",
    "device_tokens",
    "face_profiles",
    "family_members",
    "operator_accounts",
    "shared_cameras",
    "users",
    "vehicles",
}


def run_periodic_tasks():
    for entry in celery.conf.beat_schedule.values():
        celery.tasks[entry["task"]](*entry["args"])


def run_retention_period(advance_clock):
    # A credential's 90 days start when its revocation is confirmed, a day after it expires.
    for days in (2, 91):
        advance_clock(days=days)
        run_periodic_tasks()


def list_non_empty_tables(app):
    return {table_name for table_name, rows in dump_database(app).items() if rows}


def test_every_table_has_a_documented_retention(app):
    section = SECURITY_PAGE_PATH.read_text(encoding="utf-8").partition("## Data retention")[2]

    assert [name for name in Model.metadata.tables if f"`{name}`" not in section] == []


def test_no_history_outlasts_its_retention(app, household, advance_clock):
    run_retention_period(advance_clock)

    assert list_non_empty_tables(app) == CURRENT_STATE_TABLES


def test_only_equipment_outlasts_its_users(app, household, advance_clock):
    for actor in Actor:
        household.send_request("DELETE /me", actor)

    run_retention_period(advance_clock)

    assert list_non_empty_tables(app) == EQUIPMENT_TABLES


def test_profile_deletion_erases_personal_values_at_once(app, household):
    names = ["contract_no", "guest_name", "guest_plate", "holder_id", "link_token", "vehicle_plate"]

    household.send_request("DELETE /me")

    stored_text = str(dump_database(app))
    assert [name for name in names if f"'{household.values[name]}'" in stored_text] == []


def test_least_recently_used_session_beyond_twenty_is_signed_out(app, household, advance_clock):
    holder = household.clients[Actor.HOLDER]
    advance_clock(minutes=1)
    for _ in range(20):
        execute_statement(app, insert(DeviceSession).values(user_id=holder.caller.user_id))

    run_periodic_tasks()

    assert holder.get("/me").status_code == 401
    user_ids = [session["user_id"] for session in dump_database(app)["device_sessions"]]
    assert user_ids.count(holder.caller.user_id) == 20
