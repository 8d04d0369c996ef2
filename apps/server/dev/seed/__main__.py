"""Seeds the running development stack. Does nothing when the language's users exist."""

from contextlib import closing

import click
from sqlalchemy import select

from dev.app import create_dev_app
from dev.ports import SIMULATOR_URL
from dev.seed.calls import seed_calls
from dev.seed.camera_events import seed_camera_events
from dev.seed.door_openings import seed_door_openings
from dev.seed.faces import seed_face
from dev.seed.households import seed_households
from dev.seed.logins import PHONE_PREFIXES
from dev.seed.passes import seed_passes
from dev.seed.vehicles import seed_emergency_visit, seed_vehicles
from dev.simulator.control_client import SimulatorControlClient
from kalitka.core.database import commit_transaction, db
from kalitka.core.localization import Language
from kalitka.users.models import User


def seed_database(simulator: SimulatorControlClient, language: Language = Language.EN) -> None:
    if db.session.scalar(select(User).where(User.phone.startswith(PHONE_PREFIXES[language]))):
        return
    home, parents = seed_households(simulator, language)
    seed_calls(home, parents)
    seed_door_openings(home, parents)
    commit_transaction()
    seed_face(simulator, home)
    seed_passes(simulator, home)
    seed_vehicles(simulator, home, parents)
    seed_emergency_visit(simulator, home)
    seed_camera_events(simulator, home)
    seed_camera_events(simulator, parents)


@click.command()
@click.argument("language", type=Language, default=Language.EN)
def seed_stack(language: Language) -> None:
    """Add the demo households with names in LANGUAGE, `en` or `ru`."""
    with create_dev_app().app_context(), closing(SimulatorControlClient(SIMULATOR_URL)) as client:
        seed_database(client, language)


if __name__ == "__main__":
    seed_stack()
