"""Creates databases on the PostgreSQL server that a URL names."""

import psycopg
from psycopg import sql
from psycopg.rows import TupleRow
from sqlalchemy import make_url

CONNECT_TIMEOUT_SECONDS = 5
MAINTENANCE_DATABASE = "postgres"
# Marks a database that this module created, which may be dropped without confirmation.
DISPOSABLE_COMMENT = "Kalitka development data"


def get_database_name(url: str) -> str:
    name = make_url(url).database
    if not name:
        raise ValueError("url has no database name")
    return name


def build_libpq_url(url: str, database_name: str) -> str:
    libpq_url = make_url(url).set(drivername="postgresql", database=database_name)
    timeout_query = {"connect_timeout": str(CONNECT_TIMEOUT_SECONDS)}
    return libpq_url.update_query_dict(timeout_query).render_as_string(hide_password=False)


def connect_to_server(url: str) -> psycopg.Connection[TupleRow]:
    return psycopg.connect(build_libpq_url(url, MAINTENANCE_DATABASE), autocommit=True)


def find_database_id(url: str) -> int | None:
    """Return the database's OID, which changes whenever the database is recreated."""
    query = "SELECT oid FROM pg_database WHERE datname = %s"
    with connect_to_server(url) as connection:
        row = connection.execute(query, [get_database_name(url)]).fetchone()
    return row[0] if row else None


def has_foreign_data(url: str) -> bool:
    """Whether the database has tables although `recreate_database` did not create it."""
    name = get_database_name(url)
    query = "SELECT shobj_description(oid, 'pg_database') FROM pg_database WHERE datname = %s"
    with connect_to_server(url) as connection:
        row = connection.execute(query, [name]).fetchone()
    if row is None or row[0] == DISPOSABLE_COMMENT:
        return False
    with psycopg.connect(build_libpq_url(url, name)) as connection:
        return connection.execute("SELECT 1 FROM pg_stat_user_tables").fetchone() is not None


def recreate_database(url: str) -> None:
    """Replace the database that `url` names with an empty one."""
    name = sql.Identifier(get_database_name(url))
    with connect_to_server(url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
        connection.execute(
            sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'").format(name)
        )
        connection.execute(sql.SQL("COMMENT ON DATABASE {} IS {}").format(name, DISPOSABLE_COMMENT))
