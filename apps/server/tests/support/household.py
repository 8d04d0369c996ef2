"""A household with one of every resource, created through the API and the simulator."""

from datetime import timedelta
from unittest.mock import patch

from sqlalchemy import update

from kalitka.clips.models import ClipExport, ExportState
from kalitka.clips.processing import process_export
from kalitka.core.clock import get_current_time
from tests.support import access
from tests.support.actors import Actor
from tests.support.cameras import FLOOR_CAMERA_KEY, PERSONAL_CAMERA_KEY, get_camera, post_export
from tests.support.devices import read_sms_code, sign_in_device
from tests.support.doors import get_entrance, open_door
from tests.support.push import register_device
from tests.support.storage import execute_statement

PHONES = {
    Actor.HOLDER: "+79120000001",
    Actor.SIGNED_OUT_DEVICE: "+79120000001",
    Actor.MEMBER: "+79120000002",
    Actor.NEIGHBOUR: "+79120000003",
    Actor.STRANGER: "+79120000004",
    Actor.REVOKED_MEMBER: "+79120000005",
}


def create_household(app, simulator):
    """Return each actor's client, and the values that request templates refer to by name."""
    clients = {actor: sign_in_device(app, simulator, phone) for actor, phone in PHONES.items()}
    for client in clients.values():
        register_device(client)
    holder = clients[Actor.HOLDER]
    contract = simulator.create_contract(address_count=2)
    address = holder.link_contract(contract)
    clients[Actor.NEIGHBOUR].link_contract(simulator.create_contract())
    values = {
        "contract_no": contract.contract_no,
        "holder_id": holder.user_id,
        "holder_phone": holder.phone,
        "session_id": holder.session_id,
        "account_id": address["accountId"],
        "address_id": address["id"],
        "second_address_id": holder.list_items("/addresses")[1]["id"],
        **add_family(holder, address),
        **add_credentials(clients, simulator, contract, address),
        **add_calls(holder, simulator, contract),
        **add_recordings(app, holder, simulator, contract),
        **add_unused_logins(app, simulator),
    }
    holder.delete(f"/family/{values['revoked_member_id']}")
    clients[Actor.SIGNED_OUT_DEVICE].post("/auth/sign-out")
    return clients | {Actor.ANONYMOUS: app.test_client(use_cookies=False)}, values


def add_family(holder, address):
    personal_camera, floor_camera = get_camera(holder, "personal"), get_camera(holder, "floor")
    member = access.invite_member(holder, address, PHONES[Actor.MEMBER], [floor_camera])
    revoked_member = access.invite_member(
        holder, address, PHONES[Actor.REVOKED_MEMBER], [floor_camera, personal_camera]
    )
    return {
        "camera_id": personal_camera["id"],
        "floor_camera_id": floor_camera["id"],
        "member_id": member["id"],
        "member_phone": member["phone"],
        "revoked_member_id": revoked_member["id"],
    }


def add_credentials(clients, simulator, contract, address):
    holder = clients[Actor.HOLDER]
    door = get_entrance(address)
    faces = {}
    for actor in (Actor.HOLDER, Actor.MEMBER):
        faces[actor] = access.read_created_body(access.post_face(clients[actor], door))
        simulator.scan_face(contract.contract_no)
    guest_pass, vehicle = access.create_pass(holder, address), access.add_vehicle(holder, address)
    assert simulator.enter_code(contract.contract_no, guest_pass["code"])
    assert simulator.scan_plate(contract.contract_no, guest_pass["plate"])
    assert simulator.scan_plate(contract.contract_no, vehicle["plate"])
    return {
        "door_id": door["id"],
        "opening_id": open_door(holder, door).json["id"],
        "face_id": faces[Actor.HOLDER]["id"],
        "member_face_id": faces[Actor.MEMBER]["id"],
        "pass_id": guest_pass["id"],
        "pass_code": guest_pass["code"],
        "link_token": guest_pass["linkUrl"].rpartition("/")[2],
        "guest_name": guest_pass["guestName"],
        "guest_plate": guest_pass["plate"],
        "valid_from": guest_pass["validFrom"],
        "valid_to": guest_pass["validTo"],
        "vehicle_id": vehicle["id"],
        "vehicle_plate": vehicle["plate"],
    }


def add_calls(holder, simulator, contract):
    simulator.start_call(contract.contract_no, "gate")
    external_call_id = simulator.start_call(contract.contract_no).call_id
    ringing_call, answered_call = holder.list_items("/calls")
    holder.post(f"/calls/{answered_call['id']}/accept")
    return {
        "call_id": ringing_call["id"],
        "external_call_id": external_call_id,
        "answered_call_id": answered_call["id"],
    }


def add_recordings(app, holder, simulator, contract):
    simulator.detect_camera_event(contract.contract_no, FLOOR_CAMERA_KEY)
    simulator.detect_camera_event(contract.contract_no, PERSONAL_CAMERA_KEY)
    personal_event, floor_event = holder.list_items("/events")
    start = get_current_time().replace(second=0, microsecond=0) - timedelta(hours=2)
    with patch.object(process_export, "apply_async"):
        response = post_export(holder, get_camera(holder, "personal"), start, 60)
    export = access.read_created_body(response)
    execute_statement(app, update(ClipExport).values(state=ExportState.READY))
    return {
        "event_id": personal_event["id"],
        "floor_event_id": floor_event["id"],
        "export_id": export["id"],
        "range_start": export["from"],
        "range_end": (start + timedelta(seconds=30)).isoformat(),
        "chunk": f"{start.timestamp():.0f}-{start.timestamp() + 60:.0f}",
    }


def add_unused_logins(app, simulator):
    app.test_client().post("/auth/code", json={"phone": PHONES[Actor.HOLDER]})
    contract = simulator.create_contract()
    return {
        "sign_in_code": read_sms_code(simulator, PHONES[Actor.HOLDER]),
        "unlinked_contract_no": contract.contract_no,
        "contract_password": contract.password,
    }
