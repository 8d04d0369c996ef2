"""Continuous requests during a crash, with a record of what the server acknowledged."""

import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from uuid import uuid4

from tests.support.access import post_pass
from tests.support.deployment import wait_until

ROUND_INTERVAL_SECONDS = 0.2


class ResidentTraffic:
    def __init__(self, deployment):
        self.resident = deployment.create_resident()
        self.round_count = 0
        self.opening_ids = set()
        self.pass_ids = set()
        self.revoked_passes = []
        self.external_call_ids = set()
        self._simulator = deployment.simulator

    def send_rounds(self, stop_event):
        """Each round has one tap on Open, one pass and one call."""
        while not stop_event.wait(ROUND_INTERVAL_SECONDS):
            self._open_door()
            self._create_and_revoke_pass()
            call = self._simulator.start_call(self.resident.contract.contract_no)
            self.external_call_ids.add(call.call_id)
            self.round_count += 1

    def _open_door(self):
        """Send the tap twice, as a network stack does after it loses a connection."""
        idempotency_key = str(uuid4())
        responses = [self.resident.open_door(idempotency_key) for _ in range(2)]
        self.opening_ids |= {item.json["id"] for item in responses if item.status_code == 200}

    def _create_and_revoke_pass(self):
        client = self.resident.client
        response = post_pass(client, self.resident.address, type="door")
        if response.status_code == 201:
            self.pass_ids.add(response.json["id"])
            if client.delete(f"/passes/{response.json['id']}").status_code == 200:
                self.revoked_passes.append(response.json)


@contextmanager
def run_traffic(sources):
    stop_event = threading.Event()
    with ThreadPoolExecutor(len(sources)) as executor:
        futures = [executor.submit(source.send_rounds, stop_event) for source in sources]
        try:
            yield
        finally:
            stop_event.set()
            for future in futures:
                future.result()


def wait_for_complete_round(sources):
    """Wait for the round in progress and for one that starts after this call."""
    expected_counts = {source: source.round_count + 2 for source in sources}
    wait_until(lambda: all(source.round_count >= expected_counts[source] for source in sources))
