from flask import Flask, Response

from kalitka.authorization.caller import configure_authentication
from kalitka.core.background import configure_background_executor
from kalitka.core.client_address import configure_proxy_headers
from kalitka.core.database import configure_database
from kalitka.core.rate_limits import configure_rate_limits
from kalitka.core.redis_client import configure_redis
from kalitka.core.request_logging import configure_request_logging
from kalitka.core.settings import Settings
from kalitka.core.task_queue import configure_task_queue
from kalitka.error_handlers import register_error_handlers
from kalitka.features import register_features
from kalitka.integrations.clients import configure_clients
from kalitka.integrations.push.sender import PushSender
from kalitka.integrations.sms import configure_sms
from kalitka.realtime.connections import configure_socket_server
from kalitka.realtime.events import configure_event_emitter

MAX_BODY_BYTES = 64 * 1024


def create_app(settings: Settings, push_sender: PushSender) -> Flask:
    app = Flask("kalitka", static_folder=None)
    app.config.update(
        SETTINGS=settings,
        SECRET_KEY=settings.secret_key.get_secret_value(),
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
    )
    configure_request_logging(app)
    configure_database(app, settings)
    configure_redis(app, settings)
    configure_authentication(app)
    configure_rate_limits(app)
    configure_task_queue(app, settings)
    configure_background_executor(app)
    configure_clients(app, settings, push_sender)
    configure_sms(app, settings)
    configure_event_emitter(app)
    configure_socket_server(app, settings)
    register_error_handlers(app)
    register_features(app)
    app.after_request(_add_security_headers)
    configure_proxy_headers(app, settings)
    return app


def _add_security_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
