"""Checks PostgreSQL and Redis, and prints one line per problem with its fix."""

import sys
from urllib.parse import urlsplit

import psycopg
import redis
from psycopg import pq
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from dev.database import MAINTENANCE_DATABASE, build_libpq_url, connect_to_server, get_database_name
from dev.environment import DATABASE_URL, REDIS_URL

REDIS_TIMEOUT_SECONDS = 3
EXAMPLE_DATABASE_URL = "postgresql://kalitka:PASSWORD@localhost/kalitka"


def find_postgresql_problem(url: str) -> str | None:
    try:
        get_database_name(url)
    except (ArgumentError, ValueError):
        return f"DATABASE_URL names no database. Use the form {EXAMPLE_DATABASE_URL}"

    # The string form of a parsed URL hides the password.
    printable_url = make_url(url)
    if pq.PGconn.ping(build_libpq_url(url, MAINTENANCE_DATABASE).encode()) != pq.Ping.OK:
        return (
            f"PostgreSQL does not answer at {printable_url}. Install and start it"
            " (https://www.postgresql.org/download/), or set DATABASE_URL."
        )

    query = "SELECT 1 FROM pg_roles WHERE rolname = current_user AND (rolcreatedb OR rolsuper)"
    try:
        with connect_to_server(url) as connection:
            role = connection.info.user
            can_create_databases = connection.execute(query).fetchone() is not None
    except psycopg.OperationalError:
        return (
            f"PostgreSQL refused the login for {printable_url}. Run `sudo -u postgres createuser"
            f" --createdb --pwprompt kalitka` and set DATABASE_URL={EXAMPLE_DATABASE_URL}"
        )
    if not can_create_databases:
        return (
            f"The PostgreSQL role {role} cannot create databases."
            f" Run `sudo -u postgres psql -c 'ALTER ROLE \"{role}\" CREATEDB'`."
        )
    return None


def find_redis_problem(url: str) -> str | None:
    try:
        with redis.Redis.from_url(url, socket_timeout=REDIS_TIMEOUT_SECONDS) as client:
            client.ping()
    except (redis.RedisError, ValueError):
        address = urlsplit(url).netloc.rpartition("@")[2]
        return (
            f"Redis does not accept a connection at {address}. Install and start it"
            " (https://redis.io/downloads/), or set REDIS_URL=redis://[:PASSWORD@]HOST:6379/0"
        )
    return None


def main() -> None:
    results = [find_postgresql_problem(DATABASE_URL), find_redis_problem(REDIS_URL)]
    if problems := [problem for problem in results if problem]:
        sys.exit("\n".join(problems))


if __name__ == "__main__":
    main()
