"""Where the development stack stores its data.

KALITKA_STACK=e2e selects the separate database and Redis index of the end-to-end tests.
"""

import os
from pathlib import Path
from urllib.parse import urlsplit

from sqlalchemy import make_url

from dev.ports import SERVER_PORT

E2E_REDIS_INDEX = 2


def add_database_suffix(url: str, suffix: str) -> str:
    parsed_url = make_url(url)
    suffixed_url = parsed_url.set(database=f"{parsed_url.database}{suffix}")
    return suffixed_url.render_as_string(hide_password=False)


def replace_redis_index(url: str, index: int) -> str:
    return urlsplit(url)._replace(path=f"/{index}").geturl()


DATABASE_URL = os.environ.get("DATABASE_URL") or "postgresql://localhost/kalitka"
REDIS_URL = os.environ.get("REDIS_URL") or "redis://127.0.0.1:6379/0"

if os.environ.get("KALITKA_STACK") == "e2e":
    DATABASE_URL = add_database_suffix(DATABASE_URL, "_e2e")
    REDIS_URL = replace_redis_index(REDIS_URL, E2E_REDIS_INDEX)

REPOSITORY_DIRECTORY = Path(__file__).resolve().parents[3]
# Holds the simulator's state, recordings and S3 objects. It is reset together with the database.
STACK_DIRECTORY = REPOSITORY_DIRECTORY / ".runtime" / f"stack-{SERVER_PORT}"
