import pytest
from flask_socketio import SocketIO

from kalitka.realtime.connections import handle_connect, handle_timer_start


@pytest.fixture
def connect_socket(app, monkeypatch):
    """Connect to the application's handler and rooms without Redis, which the client refuses."""
    # Creating the server replaces both values, and monkeypatch restores them.
    monkeypatch.setattr(app, "wsgi_app", app.wsgi_app)
    monkeypatch.setitem(app.extensions, "socketio", app.extensions["socketio"])
    server = SocketIO(app, async_mode="threading")
    server.on_event("connect", handle_connect)
    server.on_event("timer.start", handle_timer_start)
    monkeypatch.setitem(app.extensions, "event_emitter", server)
    return lambda auth: server.test_client(app, auth=auth)
