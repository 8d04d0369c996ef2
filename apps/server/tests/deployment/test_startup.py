"""The production entry points refuse an unsafe configuration and name the variable."""

import os
import subprocess
import sys
from base64 import b64encode
from unittest.mock import patch

import pytest

from dev.environment import REPOSITORY_DIRECTORY
from dev.production import server
from dev.production.environment import build_environment, format_variables
from dev.production.service import START_TIMEOUT_SECONDS
from kalitka.core.production_settings import load_production_settings
from kalitka.core.task_queue import TaskQueue
from kalitka.integrations.push.platform_sender import create_push_sender

OPERATOR_SECRETS = ("API_TOKEN", "WEBHOOK_SECRET", "MEDIAMTX_PASSWORD", "HLS_SECRET")
SECRET_VARIABLES = [
    "SECRET_KEY",
    "S3__SECRET_ACCESS_KEY",
    *(f"OPERATOR_{letter}__{name}" for letter in "AB" for name in OPERATOR_SECRETS),
]
KEY_FILE_VARIABLES = ["APNS__PRIVATE_KEY_FILE", "FCM__SERVICE_ACCOUNT_FILE"]


@pytest.fixture
def environment(settings, tmp_path):
    """A valid configuration."""
    return {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "PUBLIC_URL": settings.public_url,
        **format_variables("S3", settings.s3),
        **build_environment(
            tmp_path,
            get_operator_settings=settings.get_operator,
            sms=settings.sms,
            push_url=settings.public_url,
        ),
    }


def load_configuration(environment):
    with patch.dict(os.environ, environment, clear=True):
        create_push_sender(load_production_settings())


@pytest.fixture
def read_startup_error(environment, capsys):
    def load_invalid_configuration(overrides):
        with pytest.raises(SystemExit):
            load_configuration(environment | overrides)
        return capsys.readouterr().err

    return load_invalid_configuration


@pytest.mark.parametrize("byte_count", [24, 31, 32, 64])
def test_random_webhook_secret_is_accepted(environment, byte_count):
    secret = f"whsec_{b64encode(os.urandom(byte_count)).decode()}"

    load_configuration(environment | {"OPERATOR_A__WEBHOOK_SECRET": secret})


@pytest.mark.parametrize("variable", SECRET_VARIABLES + KEY_FILE_VARIABLES)
def test_missing_secret_is_named(read_startup_error, variable):
    assert f"\n{variable}: Field required" in read_startup_error({variable: ""})


@pytest.mark.parametrize("value", ["changeme", "ab" * 32], ids=["short", "repetitive"])
@pytest.mark.parametrize("variable", SECRET_VARIABLES)
def test_weak_secret_is_named_without_its_value(read_startup_error, variable, value):
    error_output = read_startup_error({variable: value})

    assert f"\n{variable}: " in error_output
    assert value not in error_output


@pytest.mark.parametrize(
    "secret",
    [
        pytest.param("0123456789abcdefghijklmnopqrstuvwxyz", id="no_prefix"),
        pytest.param("whsec_!@#$%^&*()-_[]{}<>?.,:;|~!@#$%^&abcd", id="not_base64"),
        pytest.param("whsec_0123456789abcdefghijklmnopqrstuvw", id="truncated_base64"),
        pytest.param("whsec_0123456789abcdefghijklmnopqr", id="short_key"),
        pytest.param("whsec_" + "ABCD" * 10, id="repetitive_key"),
    ],
)
def test_invalid_webhook_secret_is_named(read_startup_error, secret):
    error_output = read_startup_error({"OPERATOR_B__WEBHOOK_SECRET": secret})

    assert "\nOPERATOR_B__WEBHOOK_SECRET: " in error_output


def test_webhook_secret_shared_by_both_operators_is_named(read_startup_error, environment):
    overrides = {"OPERATOR_B__WEBHOOK_SECRET": environment["OPERATOR_A__WEBHOOK_SECRET"]}

    assert "OPERATOR_A__WEBHOOK_SECRET" in read_startup_error(overrides)


def test_smtp_username_requires_a_password(read_startup_error):
    assert "\nSMS__SMTP_PASSWORD: " in read_startup_error({"SMS__SMTP_USERNAME": "kalitka"})


@pytest.mark.parametrize("content", ["", "not a key", "{}"])
@pytest.mark.parametrize("variable", KEY_FILE_VARIABLES)
def test_malformed_key_file_is_named(read_startup_error, tmp_path, variable, content):
    key_path = tmp_path / "malformed-key"
    key_path.write_text(content)

    assert f"\n{variable}: " in read_startup_error({variable: str(key_path)})


@pytest.mark.parametrize(
    "command",
    [
        pytest.param(f"{server.WEB_COMMAND} --bind unix:web.sock", id="web"),
        pytest.param(server.build_worker_command(TaskQueue.CALLS), id="worker"),
        pytest.param(server.MIGRATE_COMMAND, id="migration"),
    ],
)
def test_process_exits_on_a_weak_secret(environment, tmp_path, command):
    result = subprocess.run(
        [sys.executable, "-m", *command.split()],
        cwd=tmp_path,
        env=environment | {"SECRET_KEY": "changeme"},
        capture_output=True,
        text=True,
        timeout=START_TIMEOUT_SECONDS,
    )

    assert result.returncode != 0
    assert "\nSECRET_KEY: " in result.stderr


@pytest.mark.parametrize(
    "command",
    [server.MIGRATE_COMMAND, server.BEAT_COMMAND, *map(server.build_worker_command, TaskQueue)],
)
def test_compose_file_has_the_command_that_the_tests_run(command):
    compose_text = (REPOSITORY_DIRECTORY / "deploy" / "compose.yaml").read_text()

    assert command in " ".join(compose_text.split())
