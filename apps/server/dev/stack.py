"""Prepares the data of the development stack. The launcher runs both commands."""

import shutil
import socket
import sys

import click
import flask_migrate

from dev import database, ports
from dev.app import create_dev_app
from dev.environment import DATABASE_URL, STACK_DIRECTORY
from dev.seed.logins import SEEDED_PHONE, UNLINKED_CONTRACT
from kalitka.core.rate_limits import limiter

# Written after seeding. It identifies the database that the directory's files belong to.
DATABASE_ID_PATH = STACK_DIRECTORY / "database-id"


def _is_port_in_use(port: int) -> bool:
    try:
        socket.create_connection(("localhost", port), timeout=1).close()
    except OSError:
        return False
    return True


def _is_seeded() -> bool:
    database_id = str(database.find_database_id(DATABASE_URL))
    return DATABASE_ID_PATH.exists() and DATABASE_ID_PATH.read_text() == database_id


def _reset_data() -> None:
    shutil.rmtree(STACK_DIRECTORY, ignore_errors=True)
    STACK_DIRECTORY.mkdir(parents=True)
    database.recreate_database(DATABASE_URL)
    limiter.reset()


cli = click.Group()


@cli.command("prepare")
@click.option("--reset", is_flag=True, help="Discard the data of earlier runs.")
def prepare_stack(reset: bool) -> None:
    """Create or migrate the database, before any service starts."""
    if used_ports := [str(port) for port in ports.TCP_PORTS if _is_port_in_use(port)]:
        sys.exit(
            f"Ports in use: {', '.join(used_ports)}."
            " Stop the programs that listen there, or set KALITKA_PORT_OFFSET=1000."
        )
    if not reset and database.has_foreign_data(DATABASE_URL):
        sys.exit(
            f"The database {database.get_database_name(DATABASE_URL)} holds other data."
            " Set DATABASE_URL to a new name, or erase it with `npm run dev -- --reset`."
        )
    with create_dev_app().app_context():
        if reset or not _is_seeded():
            _reset_data()
        flask_migrate.upgrade()


@cli.command("mark-seeded")
def mark_seeded() -> None:
    """Keep the current data across restarts, and print the seeded logins."""
    DATABASE_ID_PATH.write_text(str(database.find_database_id(DATABASE_URL)))
    operator, contract_no, password = UNLINKED_CONTRACT
    click.echo(f"\nSeeded phone       {SEEDED_PHONE} (each SMS code appears in this terminal)")
    click.echo(f"Unlinked contract  {contract_no} at {operator}, password {password}")


if __name__ == "__main__":
    cli()
