"""Replies that a healthy MediaMTX does not send. The camera tests run against a real one."""

import struct
from contextlib import contextmanager
from datetime import UTC, datetime

import pytest
from flask import Flask

from dev.simulator.app import serve_in_thread
from dev.simulator.settings import build_operator_settings
from kalitka.core.settings import OperatorId
from kalitka.integrations.mediamtx import MediaMtxClient, MediaMtxError

START = datetime(2026, 3, 29, 12, 0, tzinfo=UTC)
END = datetime(2026, 3, 29, 12, 1, tzinfo=UTC)
TRUNCATED_MP4 = struct.pack(">I4s", 100, b"mdat") + bytes(50)


@contextmanager
def connect_to_stub(body, status=200):
    stub = Flask(__name__)
    stub.add_url_rule("/<name>", view_func=lambda name: (body, status))
    with serve_in_thread(stub) as url:
        settings = build_operator_settings(OperatorId.OP_A)
        yield MediaMtxClient(settings.model_copy(update={"hls_url": url, "playback_url": url}))


@pytest.mark.parametrize(
    "body", [TRUNCATED_MP4, b"", b"<html>Maintenance</html>"], ids=["truncated", "empty", "HTML"]
)
def test_download_rejects_an_incomplete_file(body, tmp_path):
    with connect_to_stub(body) as client, pytest.raises(MediaMtxError):
        client.download_recording("yard", START, END, tmp_path / "chunk.mp4")


def test_listing_rejects_a_malformed_reply():
    with connect_to_stub(b"<html>Maintenance</html>") as client, pytest.raises(MediaMtxError):
        client.list_recordings("yard", START, END)


def test_refused_login_is_not_reported_as_an_empty_archive():
    with connect_to_stub(b"", status=401) as client, pytest.raises(MediaMtxError):
        client.list_recordings("yard", START, END)
