import socket

from dev.ports import LOOPBACK_HOST


def find_free_port():
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return listener.getsockname()[1]
