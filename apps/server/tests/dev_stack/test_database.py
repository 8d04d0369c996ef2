import psycopg
import pytest
from psycopg import sql

from dev import database
from dev.environment import DATABASE_URL, add_database_suffix

SCRATCH_URL = add_database_suffix(DATABASE_URL, "_scratch_test")
SCRATCH_NAME = database.get_database_name(SCRATCH_URL)


def execute_on_server(statement):
    with database.connect_to_server(SCRATCH_URL) as connection:
        connection.execute(sql.SQL(statement).format(sql.Identifier(SCRATCH_NAME)))


@pytest.fixture(autouse=True)
def scratch_database():
    database.recreate_database(SCRATCH_URL)
    with psycopg.connect(database.build_libpq_url(SCRATCH_URL, SCRATCH_NAME)) as connection:
        connection.execute("CREATE TABLE invoices (id integer)")
    yield
    execute_on_server("DROP DATABASE {} WITH (FORCE)")


def test_database_created_by_the_stack_has_no_foreign_data():
    assert not database.has_foreign_data(SCRATCH_URL)


def test_unmarked_database_with_tables_has_foreign_data():
    execute_on_server("COMMENT ON DATABASE {} IS NULL")

    assert database.has_foreign_data(SCRATCH_URL)


def test_recreated_database_has_a_new_id():
    previous_id = database.find_database_id(SCRATCH_URL)

    database.recreate_database(SCRATCH_URL)

    assert database.find_database_id(SCRATCH_URL) != previous_id
