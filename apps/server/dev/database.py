"""Creates databases on the PostgreSQL server that a URL names."""

import psycopg
from psycopg import sql
from psycopg.rows import TupleRow
from sqlalchemy import make_url

CONNECT_TIMEOUT_SECONDS = 5
MAINTENANCE_DATABASE = "postgres"
# Marks the databases that this module created, and that can therefore be dropped unasked.
DISPOSABLE_COMMENT = "Kalitka development data"


def get_database_name(url: str) -> str:
    name = make_url(url).database
    if not name:
        raise ValueError("url has no database name")
    return name


def connect_to_database(url: str, name: str) -> psycopg.Connection[TupleRow]:
    libpq_url = make_url(url).set(drivername="postgresql", database=name)
    return psycopg.connect(
        libpq_url.render_as_string(hide_password=False),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    )


def recreate_database(url: str) -> None:
    """Replace the database that `url` names with an empty one."""
    name = sql.Identifier(get_database_name(url))
    with connect_to_database(url, MAINTENANCE_DATABASE) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
        connection.execute(
            sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'").format(name)
        )
        connection.execute(sql.SQL("COMMENT ON DATABASE {} IS {}").format(name, DISPOSABLE_COMMENT))
