"""The simulator's Flask application and its HTTP server."""

import threading
from collections.abc import Iterator
from contextlib import contextmanager

from flask import Flask, Response
from flask_cors import CORS
from pydantic import ValidationError
from werkzeug.serving import make_server

from dev.ports import LOOPBACK_HOST, PREVIEW_ORIGINS
from dev.simulator.errors import ERROR_STATUSES, SimulatorError
from dev.simulator.routes import console, control_api, operator_api
from dev.simulator.routes.context import EXTENSION_NAME, build_response
from dev.simulator.runtime import Simulator
from kalitka.core.settings import OperatorId
from kalitka.integrations.operator.schemas import OperatorErrorBody, OperatorErrorCode

SHUTDOWN_POLL_INTERVAL_SECONDS = 0.05


def create_simulator_app(simulator: Simulator) -> Flask:
    app = Flask(__name__, static_folder="console")
    app.extensions[EXTENSION_NAME] = simulator
    CORS(app, resources="/control/*", origins=PREVIEW_ORIGINS)
    app.register_blueprint(console.blueprint)
    app.register_blueprint(control_api.blueprint)
    for operator in OperatorId:
        app.register_blueprint(
            operator_api.blueprint,
            name=operator,
            url_prefix=f"/operators/{operator}",
            url_defaults={"operator": operator},
        )
    app.register_error_handler(SimulatorError, _build_error_response)
    app.register_error_handler(ValidationError, _build_error_response)
    return app


def _build_error_response(error: SimulatorError | ValidationError) -> Response:
    code = error.code if isinstance(error, SimulatorError) else OperatorErrorCode.INVALID_REQUEST
    return build_response(OperatorErrorBody(code=code, message=str(error)), ERROR_STATUSES[code])


@contextmanager
def serve_in_thread(app: Flask, port: int = 0) -> Iterator[str]:
    """Serve `app` on loopback and yield its URL. Port 0 selects an ephemeral port."""
    server = make_server(LOOPBACK_HOST, port, app, threaded=True)
    thread = threading.Thread(
        target=server.serve_forever, args=[SHUTDOWN_POLL_INTERVAL_SECONDS], daemon=True
    )
    thread.start()
    try:
        yield f"http://{LOOPBACK_HOST}:{server.server_port}"
    finally:
        server.shutdown()
        thread.join()
