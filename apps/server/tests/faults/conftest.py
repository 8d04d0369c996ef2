"""The production processes, on a private PostgreSQL and Redis. All tests here share them."""

from contextlib import ExitStack, closing

import flask
import pytest

from dev.fake_sms_gateway import run_sms_gateway
from dev.ports import allocate_port
from dev.production.environment import build_environment
from dev.production.infrastructure import find_missing_programs, run_infrastructure
from dev.production.server import ServiceFactory, run_server
from dev.production.service import Service
from dev.push_stubs import Http1Handler, run_stub_server
from dev.simulator.media.mediamtx import find_missing_video_programs, run_mediamtx
from dev.simulator.settings import allocate_mediamtx_ports
from tests.support.deployment import Deployment, wait_for_event_delivery
from tests.support.remote_devices import AppSocket
from tests.support.simulator_server import run_simulator_server

# A few requests exhaust a pool this small if they hold their connections while they wait.
DATABASE_POOL_SIZE = 2


@pytest.fixture(scope="package")
def push_server():
    with run_stub_server(Http1Handler) as server:
        yield server


@pytest.fixture(scope="package")
def private_mediamtx_ports():
    return allocate_mediamtx_ports()


@pytest.fixture(scope="package")
def running_deployment(push_server, private_mediamtx_ports):
    if missing_programs := find_missing_programs():
        pytest.skip(f"not on PATH: {', '.join(missing_programs)}")
    with ExitStack() as stack:
        infrastructure = stack.enter_context(run_infrastructure(web_count=2))
        monkeypatch = stack.enter_context(pytest.MonkeyPatch.context())
        monkeypatch.setenv("SSL_CERT_FILE", str(infrastructure.certificate_path))
        simulator = stack.enter_context(
            run_simulator_server(infrastructure.public_url, private_mediamtx_ports)
        )
        environment = build_environment(
            infrastructure.directory,
            get_operator_settings=simulator.get_operator_settings,
            sms=stack.enter_context(run_sms_gateway(simulator.url, allocate_port())),
            push_url=push_server.url,
        )
        environment["DATABASE_POOL_SIZE"] = str(DATABASE_POOL_SIZE)
        server = stack.enter_context(run_server(ServiceFactory(infrastructure, environment)))
        yield Deployment(infrastructure, server, simulator.control)


@pytest.fixture
def deployment(running_deployment):
    """The teardown fails if a process has exited by itself."""
    yield running_deployment
    running_deployment.restore()


@pytest.fixture(params=[Service.kill, Service.freeze], ids=["killed", "frozen"])
def stop_service(request):
    return request.param


@pytest.fixture
def resident(deployment):
    return deployment.create_resident()


@pytest.fixture
def app_socket(deployment, resident):
    """The resident's socket, held by the first web instance."""
    with closing(AppSocket(resident.client.pin_to(deployment.server.web[0]))) as socket:
        wait_for_event_delivery(socket)
        yield socket


@pytest.fixture
def list_call_pushes(resident, push_server):
    """Register the resident's Android phone for call pushes."""
    token = f"call-{resident.contract.contract_no}"
    body = {"platform": "android", "pushToken": None, "callToken": token}
    resident.client.put("/device-token", json=body)
    return lambda: [
        request
        for request in push_server.push_requests
        if request.json["message"]["token"] == token
    ]


@pytest.fixture
def operator_request_paths():
    """The paths of the requests that have reached the simulator, answered or not."""
    paths = []
    with flask.request_started.connected_to(lambda _app: paths.append(flask.request.path)):
        yield paths


@pytest.fixture
def mediamtx_process(private_mediamtx_ports, tmp_path):
    if missing_programs := find_missing_video_programs():
        pytest.skip(f"not on PATH: {', '.join(missing_programs)}")
    with run_mediamtx(tmp_path, private_mediamtx_ports) as process:
        yield process
        process.kill()
