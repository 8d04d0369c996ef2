"""Owns the simulator's state: locking, persistence and the delivery of queued events."""

import threading
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from pathlib import Path

from dev.simulator.media.connection import MediaConnector
from dev.simulator.schemas import MediaKind, OperatorMode
from dev.simulator.state import SimulatorState
from dev.simulator.webhooks import WebhookSender
from kalitka.core.settings import OperatorId

MAX_HANG_SECONDS = 60


class Simulator:
    def __init__(
        self,
        server_url: str,
        media_connectors: Mapping[MediaKind, MediaConnector],
        state_path: Path | None = None,
    ) -> None:
        self.webhooks = WebhookSender(server_url)
        self.media_connectors = media_connectors
        self._state_path = state_path
        self._condition = threading.Condition()
        self._state = SimulatorState()
        if state_path and state_path.exists():
            self._state = SimulatorState.model_validate_json(state_path.read_bytes())

    @contextmanager
    def lock_state(self, *, persist: bool = False) -> Iterator[SimulatorState]:
        """Yield the state exclusively, then deliver the events that the block queued."""
        with self._condition:
            yield self._state
            if persist:
                self._save_state()
            outbox, self._state.outbox = self._state.outbox, []
        # The lock is released first, because the server calls back while it handles a webhook.
        for operator, event in outbox:
            self.webhooks.send_event(operator, event)

    def set_mode(self, operator: OperatorId, mode: OperatorMode) -> None:
        with self._condition:
            self._state.operators[operator].mode = mode
            self._condition.notify_all()

    def wait_while_hanging(self, operator: OperatorId) -> OperatorMode:
        """Return the mode in which the current request is to be handled."""
        with self._condition:
            operator_state = self._state.operators[operator]
            is_released = self._condition.wait_for(
                lambda: operator_state.mode is not OperatorMode.HANGING, MAX_HANG_SECONDS
            )
            return operator_state.mode if is_released else OperatorMode.DOWN

    def reset_state(self) -> None:
        with self._condition:
            # Held requests read the old state's mode, so they fail instead of changing the new one.
            for operator in OperatorId:
                self.set_mode(operator, OperatorMode.DOWN)
            self._state = SimulatorState()
        self.webhooks.clear_deliveries()

    def _save_state(self) -> None:
        if self._state_path is None:
            return
        temporary_path = self._state_path.with_suffix(".tmp")
        temporary_path.write_text(self._state.model_dump_json(), encoding="utf-8")
        temporary_path.replace(self._state_path)
