"""Disposable PostgreSQL, Redis and S3 servers. The machine's own servers are never used."""

import os
import pwd
import secrets
import shutil
import signal
import sys
from collections.abc import Sequence
from pathlib import Path

import redis
from psycopg import pq

from dev.ports import LOOPBACK_HOST, allocate_port
from dev.production.service import Service, is_request_successful

S3_BUCKET = "kalitka"
MAX_IN_MEMORY_OBJECT_BYTES = 1024**3
# Debian and Ubuntu keep the server's programs off PATH.
DEBIAN_POSTGRESQL_DIRECTORY = Path("/usr/lib/postgresql")


def find_initdb() -> Path | None:
    if path := shutil.which("initdb"):
        return Path(path).resolve()
    return max(DEBIAN_POSTGRESQL_DIRECTORY.glob("*/bin/initdb"), default=None)


def _initialize_cluster(initdb: Path, directory: Path, user: pwd.struct_passwd | None) -> None:
    directory.mkdir(mode=0o700)
    (directory / "password").write_text(secrets.token_hex())
    if user:
        for path in (directory, directory / "password"):
            os.chown(path, user.pw_uid, user.pw_gid)
    options = "-D data -U kalitka --pwfile password --auth scram-sha-256 -E UTF8 --no-sync"
    Service(
        directory=directory, command=[str(initdb), *options.split()], user=user
    ).run_to_completion()


def create_postgresql(directory: Path, server_options: Sequence[str] = ()) -> Service:
    """Initialise a cluster unless `directory` holds one from an earlier run."""
    initdb = find_initdb()
    if initdb is None:
        raise FileNotFoundError("initdb is not on PATH")
    # PostgreSQL refuses to run as root.
    user = pwd.getpwnam("nobody") if os.geteuid() == 0 else None
    if not directory.exists():
        _initialize_cluster(initdb, directory, user)

    password = (directory / "password").read_text()
    port = allocate_port()
    url = f"postgresql://kalitka:{password}@{LOOPBACK_HOST}:{port}/postgres"
    options = f"-D data -h {LOOPBACK_HOST} -p {port} -c unix_socket_directories="
    return Service(
        directory=directory,
        command=[str(initdb.with_name("postgres")), *options.split(), *server_options],
        # On macOS the server does not start without a locale.
        environment={"LC_ALL": "C"},
        url=url,
        is_ready=lambda: pq.PGconn.ping(url.encode()) == pq.Ping.OK,
        user=user,
        # The next start runs crash recovery, as after SIGKILL, but no shared memory is leaked.
        kill_signal=signal.SIGQUIT,
    )


def create_redis(directory: Path) -> Service:
    """Persistence is off, so a restart is the worst case: it loses every queue and counter."""
    port = allocate_port()
    url = f"redis://{LOOPBACK_HOST}:{port}/0"

    def is_ready() -> bool:
        try:
            with redis.Redis.from_url(url) as client:
                return bool(client.ping())
        except redis.ConnectionError:
            return False

    command = ["redis-server", "--bind", LOOPBACK_HOST, "--port", str(port), "--save", ""]
    return Service(directory=directory, command=command, url=url, is_ready=is_ready)


def create_s3(directory: Path) -> Service:
    port = allocate_port()
    url = f"http://{LOOPBACK_HOST}:{port}"
    return Service(
        directory=directory,
        command=[sys.executable, "-m", "moto.server", "-H", LOOPBACK_HOST, "-p", str(port)],
        # Objects stay in memory, so that, as with a remote S3, they never load PostgreSQL's disk.
        environment={"MOTO_S3_DEFAULT_KEY_BUFFER_SIZE": str(MAX_IN_MEMORY_OBJECT_BYTES)},
        url=url,
        # moto starts empty, so the probe is the idempotent request that creates the bucket.
        is_ready=lambda: is_request_successful("PUT", f"{url}/{S3_BUCKET}"),
    )
