from datetime import timedelta

from tests.support.responses import read_created_body

# The simulator's keys of the `personal_camera` and `floor_camera` fixtures.
PERSONAL_CAMERA_KEY = "living-room"
FLOOR_CAMERA_KEY = "floor"


def get_camera(client, group):
    return next(camera for camera in client.list_items("/cameras") if camera["group"] == group)


def add_seconds(instant, seconds):
    return instant + timedelta(seconds=seconds)


def build_chunk_url(camera, start, duration_seconds):
    start_timestamp = int(start.timestamp())
    return f"{camera['archiveUrl']}/{start_timestamp}-{start_timestamp + duration_seconds}.mp4"


def post_export(client, camera, start, duration_seconds):
    end = add_seconds(start, duration_seconds)
    body = {"cameraId": camera["id"], "from": start.isoformat(), "to": end.isoformat()}
    return client.post("/exports", json=body)


def fetch_export(client, export):
    return client.get(f"/exports/{export['id']}").json


def run_export(client, camera, start, duration_seconds):
    """Request an export and return it as it is once its inline task has run."""
    response = post_export(client, camera, start, duration_seconds)
    return fetch_export(client, read_created_body(response))
