"""Everything that deploy/compose.yaml runs beside the server: the stores and the TLS proxy."""

import secrets
import shutil
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.ports import LOOPBACK_HOST, allocate_port
from dev.production import stores
from dev.production.proxy import CERTIFICATE_FILE_NAME, run_proxy
from dev.production.service import Service, run_services

REQUIRED_PROGRAMS = ("nginx", "openssl", "pgrep", "redis-server")


def find_missing_programs() -> list[str]:
    missing_programs = [program for program in REQUIRED_PROGRAMS if not shutil.which(program)]
    return missing_programs if stores.find_initdb() else ["initdb", *missing_programs]


@dataclass(frozen=True, kw_only=True)
class Infrastructure:
    directory: Path
    postgresql: Service
    redis: Service
    s3: Service
    proxy_port: int
    web_ports: Sequence[int]
    socket_ports: Sequence[int]
    media_ports: Sequence[int]

    @property
    def public_url(self) -> str:
        return f"https://{LOOPBACK_HOST}:{self.proxy_port}"

    @property
    def certificate_path(self) -> Path:
        return self.directory / CERTIFICATE_FILE_NAME

    @property
    def services(self) -> list[Service]:
        return [self.postgresql, self.redis, self.s3]

    def build_environment(self) -> dict[str, str]:
        return {
            "PUBLIC_URL": self.public_url,
            "TRUSTED_PROXY_COUNT": "1",
            "DATABASE_URL": self.postgresql.url,
            "REDIS_URL": self.redis.url,
            "S3__ENDPOINT_URL": self.s3.url,
            "S3__BUCKET": stores.S3_BUCKET,
            "S3__ACCESS_KEY_ID": "kalitka",
            "S3__SECRET_ACCESS_KEY": secrets.token_hex(),
            "CHUNK_CACHE_DIRECTORY": str(self.directory / "chunks"),
        }


@contextmanager
def run_infrastructure(
    *,
    web_count: int = 1,
    socket_count: int = 0,
    media_count: int = 0,
    postgresql: Service | None = None,
) -> Iterator[Infrastructure]:
    """The counts are of gunicorn instances. Web also serves the paths of a pool that has none."""
    with TemporaryDirectory(prefix="kalitka-") as directory_name:
        directory = Path(directory_name)
        # PostgreSQL may run as another user.
        directory.chmod(0o711)
        infrastructure = Infrastructure(
            directory=directory,
            postgresql=postgresql or stores.create_postgresql(directory / "postgresql"),
            redis=stores.create_redis(directory / "redis"),
            s3=stores.create_s3(directory / "s3"),
            proxy_port=allocate_port(),
            web_ports=[allocate_port() for _ in range(web_count)],
            socket_ports=[allocate_port() for _ in range(socket_count)],
            media_ports=[allocate_port() for _ in range(media_count)],
        )
        with (
            run_services(infrastructure.services),
            run_proxy(
                directory,
                port=infrastructure.proxy_port,
                web_ports=infrastructure.web_ports,
                socket_ports=infrastructure.socket_ports,
                media_ports=infrastructure.media_ports,
            ),
        ):
            yield infrastructure
