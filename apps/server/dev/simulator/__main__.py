"""Runs the simulator of the development stack, with its MediaMTX and FFmpeg processes."""

import logging
import shutil
import signal
import time
from collections.abc import Iterator
from contextlib import ExitStack, closing, contextmanager
from datetime import UTC, datetime
from itertools import count
from types import FrameType

from dev.environment import STACK_DIRECTORY
from dev.ports import SERVER_URL, SIMULATOR_PORT
from dev.simulator.app import create_simulator_app, serve_in_thread
from dev.simulator.calls import end_expired_calls
from dev.simulator.media.archive import backfill_archive, compact_archive
from dev.simulator.media.footage import STREAM_PATHS
from dev.simulator.media.mediamtx import (
    RECORDINGS_DIRECTORY_NAME,
    find_missing_video_programs,
    run_mediamtx,
)
from dev.simulator.media.panel_audio import PanelAudio
from dev.simulator.media.publishers import publish_footage
from dev.simulator.media.whep import WhepRelay
from dev.simulator.routes.recordings import create_recordings_blueprint
from dev.simulator.runtime import Simulator
from dev.simulator.settings import DEV_MEDIAMTX_PORTS

SIMULATOR_DIRECTORY = STACK_DIRECTORY / "simulator"
RECORDINGS_DIRECTORY = SIMULATOR_DIRECTORY / RECORDINGS_DIRECTORY_NAME
STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)
MAINTENANCE_INTERVAL_SECONDS = 2
ITERATIONS_PER_COMPACTION = 90

logger = logging.getLogger("dev.simulator")


@contextmanager
def _run_video() -> Iterator[None]:
    # An earlier run can leave an incomplete segment, which fails MediaMTX's whole listing.
    shutil.rmtree(RECORDINGS_DIRECTORY, ignore_errors=True)
    with (
        run_mediamtx(SIMULATOR_DIRECTORY, DEV_MEDIAMTX_PORTS),
        publish_footage(DEV_MEDIAMTX_PORTS, STREAM_PATHS),
    ):
        for stream_path in STREAM_PATHS:
            backfill_archive(RECORDINGS_DIRECTORY, stream_path)
        yield


def _run_maintenance(simulator: Simulator) -> None:
    for iteration in count(1):
        time.sleep(MAINTENANCE_INTERVAL_SECONDS)
        simulator.webhooks.retry_pending_deliveries()
        with simulator.lock_state() as state:
            end_expired_calls(state)
        if iteration % ITERATIONS_PER_COMPACTION == 0:
            for stream_path in STREAM_PATHS:
                compact_archive(RECORDINGS_DIRECTORY / stream_path, datetime.now(UTC))


def _handle_stop_signal(_signal_number: int, _frame: FrameType | None) -> None:
    # The terminal and the launcher both signal; the second must not interrupt the clean-up.
    for signal_number in STOP_SIGNALS:
        signal.signal(signal_number, signal.SIG_IGN)
    raise SystemExit


def main() -> None:
    logging.basicConfig(format="%(message)s")
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    logger.setLevel(logging.INFO)
    for signal_number in STOP_SIGNALS:
        signal.signal(signal_number, _handle_stop_signal)

    SIMULATOR_DIRECTORY.mkdir(parents=True, exist_ok=True)
    with ExitStack() as stack:
        whep_relay = stack.enter_context(closing(WhepRelay(DEV_MEDIAMTX_PORTS)))
        simulator = Simulator(
            SERVER_URL,
            {"video": whep_relay.connect_peer, "audio": PanelAudio().connect_peer},
            SIMULATOR_DIRECTORY / "state.json",
        )
        app = create_simulator_app(simulator)
        if missing_programs := find_missing_video_programs():
            logger.warning("Running without video; not on PATH: %s", ", ".join(missing_programs))
        else:
            stack.enter_context(_run_video())
            app.register_blueprint(create_recordings_blueprint(RECORDINGS_DIRECTORY))
        stack.enter_context(serve_in_thread(app, SIMULATOR_PORT))
        _run_maintenance(simulator)


if __name__ == "__main__":
    main()
