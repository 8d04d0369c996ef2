"""Requests that change access. A `post_` function returns the response; the others its body."""

from datetime import timedelta
from uuid import uuid4

from kalitka.core.clock import get_current_time
from tests.support.responses import read_created_body

GUEST_PLATE = "А123ВС77"
RESIDENT_PLATE = "К456ЕН799"
INVITED_PHONE = "+79120000010"


def post_pass(
    client,
    address,
    *,
    starts_in=timedelta(),
    duration=timedelta(hours=2),
    headers=None,
    **overrides,
):
    valid_from = get_current_time() + starts_in
    body = {
        "addressId": address["id"],
        "type": "both",
        "guestName": "Weekend guests",
        "plate": GUEST_PLATE,
        "validFrom": valid_from.isoformat(),
        "validTo": (valid_from + duration).isoformat(),
    }
    return client.post("/passes", json=body | overrides, headers=headers)


def create_pass(client, address, **options):
    return read_created_body(post_pass(client, address, **options))


def fetch_pass(client, guest_pass):
    return client.get(f"/passes/{guest_pass['id']}").json


def revoke_pass(client, guest_pass):
    return client.delete(f"/passes/{guest_pass['id']}").json


def post_guest_open(client, guest_pass, door, key=None):
    form = {"doorId": door["id"], "key": key or uuid4()}
    return client.post(f"{guest_pass['linkUrl']}?lang=en", data=form, follow_redirects=True)


def post_vehicle(client, address, plate=RESIDENT_PLATE, label="Octavia"):
    body = {"addressId": address["id"], "plate": plate, "label": label}
    return client.post("/vehicles", json=body)


def add_vehicle(client, address, plate=RESIDENT_PLATE):
    return read_created_body(post_vehicle(client, address, plate))


def post_face(client, door, **overrides):
    body = {"addressId": door["addressId"], "doorId": door["id"], "consent": True}
    return client.post("/faces", json=body | overrides)


def fetch_own_face(client):
    return client.list_items("/faces")[0]


def post_invitation(client, address, phone=INVITED_PHONE, cameras=()):
    body = {
        "accountId": address["accountId"],
        "phone": phone,
        "cameraIds": [camera["id"] for camera in cameras],
    }
    return client.post("/family", json=body)


def invite_member(client, address, phone=INVITED_PHONE, cameras=()):
    return read_created_body(post_invitation(client, address, phone, cameras))


def unlink_account(client, address):
    assert client.delete(f"/accounts/{address['accountId']}").status_code == 204
