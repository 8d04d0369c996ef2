"""The Socket.IO endpoint. Each connection joins the room of its device session."""

import time

import structlog
from flask import Flask, session
from flask_socketio import SocketIO, disconnect, join_room
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy.exc import SQLAlchemyError

from kalitka.authorization.caller import authenticate_token
from kalitka.core.database import release_connection
from kalitka.core.errors import RateLimitError, ServiceUnavailableError, UnauthorizedError
from kalitka.core.rate_limits import limit_by_key
from kalitka.core.settings import Settings
from kalitka.realtime.redis_manager import RedisEventManager

# Clients send only `timer.start` and the handshake, which holds an access token.
MAX_CLIENT_MESSAGE_BYTES = 4096
PING_INTERVAL_SECONDS = 25
# Two of these fit in a call's 20 s heartbeat timeout.
TIMER_DELAY_SECONDS = 8
TIMER_LIMIT_PER_SESSION = "60/minute"

logger = structlog.get_logger()


def configure_socket_server(app: Flask, settings: Settings) -> None:
    socket_server = SocketIO(  # type: ignore[call-arg]  # The stubs omit `transports`.
        app,
        async_mode="gevent",
        client_manager=RedisEventManager(app),
        # Long polling would need sticky sessions across web processes.
        transports=["websocket"],
        # React Native sends the server's own URL as the Origin header.
        cors_allowed_origins=[settings.public_url, *settings.browser_origins],
        max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
        ping_interval=PING_INTERVAL_SECONDS,
    )
    socket_server.on_event("connect", handle_connect)
    socket_server.on_event("timer.start", handle_timer_start)


def handle_connect(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str):
        raise SocketRefusedError(UnauthorizedError.code)
    try:
        caller = authenticate_token(token, "access")
        release_connection()
    except UnauthorizedError as error:
        raise SocketRefusedError(error.code) from None
    except SQLAlchemyError:
        # Any other exception leaves the handshake unanswered, and the app would never retry.
        raise SocketRefusedError(ServiceUnavailableError.code) from None
    join_room(str(caller.session_id))
    session["session_id"] = caller.session_id
    logger.info("socket_connected", user_id=str(caller.user_id))


def handle_timer_start(_payload: object = None) -> None:
    """Acknowledge after a delay. It times the heartbeats of an Android app in the background."""
    try:
        with limit_by_key(TIMER_LIMIT_PER_SESSION, f"timer/{session['session_id']}"):
            time.sleep(TIMER_DELAY_SECONDS)
    except RateLimitError:
        disconnect()
