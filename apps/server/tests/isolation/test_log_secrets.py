"""Logs are captured through the production configuration."""

import logging
import re
from contextlib import redirect_stderr
from io import StringIO
from urllib.parse import urlsplit

import pytest
import structlog
from sqlalchemy import event

from dev.simulator.schemas import OperatorMode
from kalitka.core.database import db
from kalitka.core.log_output import configure_log_output
from tests.support.access_table import ENDPOINTS_BY_NAME, MEDIA_ENDPOINTS
from tests.support.actors import Actor
from tests.support.push import get_call_token, get_push_token

# The simulator, the SMS gateway and the S3 server run in the test process.
TEST_SERVICE_LOGGER_NAMES = ("dev.simulator.sms", "mail.log", "werkzeug")
SECRET_NAMES = ("sign_in_code", "contract_password", "pass_code", "link_token", "holder_phone")
NON_DESTRUCTIVE_ENDPOINTS = [
    endpoint
    for name, endpoint in ENDPOINTS_BY_NAME.items()
    if endpoint.method != "DELETE" and name != "POST /auth/sign-out"
]


@pytest.fixture
def read_logs(monkeypatch):
    root_logger = logging.getLogger()
    previous_level = root_logger.level
    monkeypatch.setattr(root_logger, "handlers", [])
    for logger_name in TEST_SERVICE_LOGGER_NAMES:
        monkeypatch.setattr(logging.getLogger(logger_name), "disabled", True)
    with redirect_stderr(StringIO()) as output:
        configure_log_output(structlog.processors.JSONRenderer())
    structlog.configure(cache_logger_on_first_use=False)
    yield output.getvalue
    structlog.reset_defaults()
    root_logger.setLevel(previous_level)


@pytest.fixture
def find_secrets(household, settings):
    holder = household.clients[Actor.HOLDER]
    media_urls = [endpoint.build_url(household, Actor.HOLDER) for endpoint in MEDIA_ENDPOINTS]
    secrets = [
        *(household.values[name] for name in SECRET_NAMES),
        *(urlsplit(url).path.split("/")[3] for url in media_urls),
        holder.refresh_token,
        # Every token of the server starts with the same JWT header.
        holder.access_token.partition(".")[0],
        get_push_token(holder),
        get_call_token(holder),
        settings.secret_key.get_secret_value(),
        settings.operator_a.api_token.get_secret_value(),
    ]
    return lambda text: [
        secret for secret in secrets if re.search(rf"(?<!\w){re.escape(secret)}(?!\w)", text)
    ]


def send_all_requests(household):
    for endpoint in NON_DESTRUCTIVE_ENDPOINTS:
        endpoint.send_request(household, Actor.HOLDER)


def test_requests_log_no_secret(household, read_logs, find_secrets):
    send_all_requests(household)

    assert "request_finished" in read_logs()
    assert find_secrets(read_logs()) == []


@pytest.mark.parametrize("mode", [OperatorMode.DOWN, OperatorMode.GARBAGE])
def test_operator_failures_log_no_secret(household, simulator, read_logs, find_secrets, mode):
    simulator.set_mode(household.contract.operator, mode)

    send_all_requests(household)

    assert "operator_request_failed" in read_logs()
    assert find_secrets(read_logs()) == []


@pytest.fixture
def failing_statements(app, household):
    def corrupt_statement(statement, parameters, **_context):
        return f"SELECT missing_function(); {statement}", parameters

    with app.app_context():
        engine = db.engine
    event.listen(engine, "before_cursor_execute", corrupt_statement, named=True, retval=True)
    yield
    event.remove(engine, "before_cursor_execute", corrupt_statement)


@pytest.mark.usefixtures("failing_statements")
def test_unhandled_exceptions_log_no_secret(household, read_logs, find_secrets):
    send_all_requests(household)

    assert "Exception on /media/cameras/<token>/snapshot.jpg" in read_logs()
    assert find_secrets(read_logs()) == []


def test_exceeded_rate_limit_logs_no_phone(household, read_logs, find_secrets, advance_clock):
    body = {"phone": household.values["holder_phone"]}

    for _ in range(11):
        advance_clock(seconds=60)
        response = household.clients[Actor.ANONYMOUS].post("/auth/code", json=body)

    assert response.json["code"] == "rate_limited"
    assert find_secrets(read_logs()) == []


def test_web_server_error_logs_no_guest_link(household, read_logs):
    path = f"/guest/{household.values['link_token']}?lang=en"

    logging.getLogger("gunicorn.error").error("Error handling request %s", path)

    assert "Error handling request /guest/<token>?lang=en" in read_logs()
