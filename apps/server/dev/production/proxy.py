"""Runs deploy/nginx.conf on loopback, changing only its addresses and file paths."""

import getpass
import subprocess
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path

from dev.environment import REPOSITORY_DIRECTORY
from dev.ports import LOOPBACK_HOST
from dev.processes import run_process, wait_for_port

CONFIGURATION_PATH = REPOSITORY_DIRECTORY / "deploy" / "nginx.conf"
CERTIFICATE_FILE_NAME = "fullchain.pem"
TEMPORARY_PATH_KINDS = ("client_body", "proxy", "fastcgi", "uwsgi", "scgi")


def _create_certificate(directory: Path) -> None:
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost -keyout privkey.pem"
        f" -addext subjectAltName=IP:{LOOPBACK_HOST} -out {CERTIFICATE_FILE_NAME}"
    )
    subprocess.run(command.split(), cwd=directory, check=True, capture_output=True)


def _format_upstream_servers(ports: Sequence[int]) -> str:
    return " ".join(f"server {LOOPBACK_HOST}:{port};" for port in ports)


@contextmanager
def run_proxy(
    directory: Path,
    *,
    port: int,
    web_ports: Sequence[int],
    socket_ports: Sequence[int] = (),
    media_ports: Sequence[int] = (),
) -> Iterator[subprocess.Popen[bytes]]:
    """Yield once nginx listens. `directory` receives the certificate, access.log and error.log.

    A pool without ports is served by `web_ports`.
    """
    temporary_paths = "".join(f"{kind}_temp_path {kind};" for kind in TEMPORARY_PATH_KINDS)
    replacements = {
        "listen 443": f"listen {LOOPBACK_HOST}:{port}",
        "server web:8000;": _format_upstream_servers(web_ports),
        "server sockets:8000;": _format_upstream_servers(socket_ports or web_ports),
        "server media:8000;": _format_upstream_servers(media_ports or web_ports),
        "/etc/nginx/tls/": "",
        "/var/log/nginx/": "",
        "error_log stderr": "error_log error.log",
        "http {": "http {" + temporary_paths,
    }
    configuration = CONFIGURATION_PATH.read_text()
    for production_text, local_text in replacements.items():
        if production_text not in configuration:
            raise ValueError(f"{CONFIGURATION_PATH} does not contain {production_text!r}")
        configuration = configuration.replace(production_text, local_text)
    (directory / "nginx.conf").write_text(configuration)
    if not (directory / CERTIFICATE_FILE_NAME).exists():
        _create_certificate(directory)

    directives = f"daemon off; pid nginx.pid; user {getpass.getuser()};"
    command = ["nginx", "-p", str(directory), "-c", "nginx.conf", "-e", "stderr", "-g", directives]
    with run_process(command, directory) as process:
        wait_for_port(process, port)
        yield process
