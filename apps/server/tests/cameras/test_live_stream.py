from urllib.parse import urljoin

import av
import httpx
import pytest

from dev.ports import LOOPBACK_HOST
from dev.simulator.media.publishers import publish_footage
from kalitka.core.database import db
from tests.support.concurrency import wait_until
from tests.support.responses import read_error

STREAM_PATH = "living-room"

pytestmark = pytest.mark.usefixtures("live_stream")


@pytest.fixture(scope="module")
def live_stream(mediamtx_recordings_directory, mediamtx_ports):
    playlist_url = f"http://{LOOPBACK_HOST}:{mediamtx_ports.hls}/{STREAM_PATH}/index.m3u8"
    with publish_footage(mediamtx_ports, [STREAM_PATH]):
        wait_until(lambda: httpx.get(playlist_url, timeout=30, follow_redirects=True).is_success)
        yield


def get_last_entry_url(client, playlist_url):
    return urljoin(playlist_url, client.get(playlist_url).text.split()[-1])


def get_segment_url(client, camera):
    return get_last_entry_url(client, get_last_entry_url(client, camera["streamUrl"]))


def test_player_decodes_the_proxied_stream(personal_camera):
    with av.open(personal_camera["streamUrl"]) as container:
        frame = next(container.decode(video=0))

    assert (frame.width, frame.height) == (960, 540)


def test_stream_url_works_after_an_hour(anonymous_client, personal_camera, advance_clock):
    advance_clock(hours=1)

    assert anonymous_client.get(personal_camera["streamUrl"]).text.startswith("#EXTM3U")


def test_open_segment_holds_no_database_connection(app, anonymous_client, personal_camera):
    segment_url = get_segment_url(anonymous_client, personal_camera)

    with anonymous_client.get(segment_url), app.app_context():
        assert db.engine.pool.checkedout() == 0


def test_stream_stops_when_the_member_is_revoked(anonymous_client, member_camera, revoke_member):
    segment_url = get_segment_url(anonymous_client, member_camera)

    revoke_member()

    assert anonymous_client.get(segment_url).status_code == 404


def test_stream_stops_when_the_device_signs_out(anonymous_client, holder_client, personal_camera):
    holder_client.post("/auth/sign-out")

    assert anonymous_client.get(personal_camera["streamUrl"]).status_code == 401


@pytest.mark.parametrize("file_name", ["hls.min.js", "index.m3u8%3Fa=1", "..%2Findex.m3u8", ".."])
def test_proxy_refuses_other_file_names(anonymous_client, personal_camera, file_name):
    url = personal_camera["streamUrl"].replace("index.m3u8", file_name)

    assert anonymous_client.get(url).status_code == 404


def test_camera_that_publishes_nothing_is_offline(anonymous_client, floor_camera):
    response = anonymous_client.get(floor_camera["streamUrl"])

    assert read_error(response) == (502, "camera_offline")


def test_camera_reported_as_offline_has_no_stream(
    anonymous_client, personal_camera, simulator, contract
):
    simulator.set_camera_status(contract.contract_no, "living-room", online=False)

    assert anonymous_client.get(personal_camera["streamUrl"]).json["code"] == "camera_offline"


def test_camera_is_offline_while_mediamtx_is_down(
    anonymous_client, personal_camera, disconnect_mediamtx
):
    disconnect_mediamtx()

    assert anonymous_client.get(personal_camera["streamUrl"]).json["code"] == "camera_offline"
