from sqlalchemy import func, select, text

from kalitka.core.database import db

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
