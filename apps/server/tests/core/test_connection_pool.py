from sqlalchemy import func, select, text

from kalitka.core.database import db, release_connection
from kalitka.core.query_execution import enable_autocommit

# psycopg prepares a statement once it has run five times on a connection.
REQUEST_COUNT = 6
SELECT_PREPARED_STATEMENTS = text("SELECT statement FROM pg_prepared_statements")


def test_request_succeeds_after_the_server_closed_the_pooled_connection(app, holder_client):
    with app.app_context(), db.engine.connect() as other_connection:
        with db.engine.connect() as connection:
            backend_id = connection.scalar(select(func.pg_backend_pid()))
        timeout_ms = 30_000
        other_connection.execute(select(func.pg_terminate_backend(backend_id, timeout_ms)))

        assert holder_client.get("/me").status_code == 200


def test_read_only_request_keeps_the_prepared_statements(app, holder_client):
    for _ in range(REQUEST_COUNT):
        holder_client.get("/me")

    with app.app_context():
        statements = db.session.scalars(SELECT_PREPARED_STATEMENTS).all()

    assert any("device_sessions" in statement for statement in statements)


def is_in_one_transaction():
    select_transaction_id = select(func.txid_current())
    return db.session.scalar(select_transaction_id) == db.session.scalar(select_transaction_id)


def test_autocommit_opens_no_transaction(app):
    with app.app_context():
        enable_autocommit()

        assert not is_in_one_transaction()


def test_autocommit_does_not_stay_on_the_pooled_connection(app):
    with app.app_context():
        enable_autocommit()
        db.session.execute(select(1))
        release_connection()

    with app.app_context():
        assert is_in_one_transaction()
