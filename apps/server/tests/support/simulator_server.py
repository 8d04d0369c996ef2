from contextlib import closing, contextmanager
from dataclasses import dataclass

from dev.simulator.app import create_simulator_app, serve_in_thread
from dev.simulator.control_client import SimulatorControlClient
from dev.simulator.media.connection import connect_stub_media
from dev.simulator.runtime import Simulator
from dev.simulator.settings import MediaMtxPorts, build_operator_settings
from kalitka.core.settings import OperatorId, OperatorSettings

STUB_MEDIA_CONNECTORS = {"video": connect_stub_media, "audio": connect_stub_media}


@dataclass(frozen=True)
class SimulatorServer:
    url: str
    runtime: Simulator
    control: SimulatorControlClient
    mediamtx_ports: MediaMtxPorts

    def get_operator_settings(self, operator: OperatorId) -> OperatorSettings:
        return build_operator_settings(operator, self.url, self.mediamtx_ports)


@contextmanager
def run_simulator_server(server_url, mediamtx_ports, state_path=None):
    runtime = Simulator(server_url, STUB_MEDIA_CONNECTORS, state_path)
    with (
        closing(runtime.webhooks),
        serve_in_thread(create_simulator_app(runtime)) as url,
        closing(SimulatorControlClient(url)) as control,
    ):
        yield SimulatorServer(url, runtime, control, mediamtx_ports)
