"""A separate simulator whose webhooks go to a stub, so these tests need no database."""

from contextlib import closing
from dataclasses import dataclass, field

import pytest
from flask import Flask, request
from standardwebhooks import Webhook

from dev.simulator.app import serve_in_thread
from dev.simulator.settings import get_webhook_secret
from kalitka.core.settings import OperatorId
from kalitka.integrations.operator.client import OperatorClient
from kalitka.integrations.operator.events import parse_event
from tests.support.simulator_server import run_simulator_server


@dataclass
class WebhookStub:
    """Records the events whose signature is valid, and answers with `status`."""

    url: str = ""
    status: int = 204
    events: list = field(default_factory=list)

    def receive_webhook(self, operator):
        Webhook(get_webhook_secret(operator)).verify(request.get_data(), dict(request.headers))
        self.events.append(parse_event(request.get_data()))
        return "", self.status


@pytest.fixture
def webhook_stub():
    stub = WebhookStub()
    stub_app = Flask(__name__)
    stub_app.add_url_rule("/webhooks/<operator>", view_func=stub.receive_webhook, methods=["POST"])
    with serve_in_thread(stub_app) as url:
        stub.url = url
        yield stub


@pytest.fixture
def simulator_server(webhook_stub, mediamtx_ports):
    with run_simulator_server(webhook_stub.url, mediamtx_ports) as server:
        yield server


@pytest.fixture
def operator_client(simulator_server):
    with closing(OperatorClient(simulator_server.get_operator_settings(OperatorId.OP_A))) as client:
        yield client
