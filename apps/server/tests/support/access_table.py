"""Who may use each route. Every row is a request that succeeds for the allowed actors."""

from uuid import uuid4

from tests.support.access import INVITED_PHONE
from tests.support.actors import (
    ANSWERING_DEVICE,
    BUILDING,
    HOLDER_ONLY,
    HOUSEHOLD,
    OPERATOR_ONLY,
    PRIVATE,
    PUBLIC,
    SIGNED_IN,
)
from tests.support.endpoints import Endpoint, MediaEndpoint
from tests.support.sdp import AUDIO_OFFER, VIDEO_OFFER

SIGN_IN = {"phone": "{holder_phone}", "code": "{sign_in_code}"}
CONTRACT = {"operator": "opA", "contractNo": "{unlinked_contract_no}"}
CAMERA_UPDATE = {"eventNotificationsEnabled": True}
EXPORT = {"cameraId": "{camera_id}", "from": "{range_start}", "to": "{range_end}"}
INVITATION = {"accountId": "{account_id}", "phone": INVITED_PHONE, "cameraIds": []}
FACE = {"addressId": "{second_address_id}", "doorId": "{door_id}", "consent": True}
VEHICLE = {"addressId": "{address_id}", "plate": "М207ТА197"}
PASS = VEHICLE | {
    "type": "both",
    "guestName": "Courier",
    "validFrom": "{valid_from}",
    "validTo": "{valid_to}",
}
GUEST_FORM = {"doorId": "{door_id}", "key": str(uuid4())}

API_ENDPOINTS = [
    Endpoint("POST", "/auth/code", PUBLIC, {"phone": INVITED_PHONE}),
    Endpoint("POST", "/auth/verify", PUBLIC, SIGN_IN),
    Endpoint("POST", "/auth/refresh", SIGNED_IN, {"refreshToken": "{own_refresh_token}"}),
    Endpoint("POST", "/auth/sign-out", SIGNED_IN),
    Endpoint("GET", "/sessions", SIGNED_IN),
    Endpoint("DELETE", "/sessions/{session_id}", PRIVATE),
    Endpoint("GET", "/me", SIGNED_IN),
    Endpoint("PATCH", "/me", SIGNED_IN, {"name": "Anna"}),
    Endpoint("DELETE", "/me", SIGNED_IN),
    Endpoint("GET", "/device-token", SIGNED_IN),
    Endpoint("PUT", "/device-token", SIGNED_IN, {"platform": "ios", "pushToken": "new-token"}),
    Endpoint("GET", "/accounts", SIGNED_IN),
    Endpoint("POST", "/accounts/link-code", SIGNED_IN, CONTRACT),
    Endpoint("POST", "/accounts/link", SIGNED_IN, CONTRACT | {"password": "{contract_password}"}),
    Endpoint("DELETE", "/accounts/{account_id}", HOUSEHOLD),
    Endpoint("GET", "/addresses", SIGNED_IN),
    Endpoint("PATCH", "/addresses/{address_id}", HOUSEHOLD, {"callsMuted": True}),
    Endpoint("POST", "/doors/{door_id}/open", BUILDING),
    Endpoint("POST", "/doors/{door_id}/open?addressId={address_id}", HOUSEHOLD),
    Endpoint("GET", "/door-log", SIGNED_IN),
    Endpoint("GET", "/door-log?addressId={address_id}", HOUSEHOLD),
    Endpoint("GET", "/calls", SIGNED_IN),
    Endpoint("GET", "/calls?addressId={address_id}", HOUSEHOLD),
    Endpoint("GET", "/calls/active", SIGNED_IN),
    Endpoint("GET", "/calls/{call_id}", HOUSEHOLD),
    Endpoint("POST", "/calls/{call_id}/accept", HOUSEHOLD),
    Endpoint("POST", "/calls/{call_id}/decline", HOUSEHOLD),
    Endpoint("POST", "/calls/{call_id}/open", HOUSEHOLD),
    Endpoint("POST", "/calls/{call_id}/video", HOUSEHOLD, VIDEO_OFFER),
    Endpoint("POST", "/calls/{answered_call_id}/accept", ANSWERING_DEVICE),
    Endpoint("POST", "/calls/{answered_call_id}/open", ANSWERING_DEVICE),
    Endpoint("POST", "/calls/{answered_call_id}/end", ANSWERING_DEVICE),
    Endpoint("POST", "/calls/{answered_call_id}/heartbeat", ANSWERING_DEVICE),
    Endpoint("POST", "/calls/{answered_call_id}/video", ANSWERING_DEVICE, VIDEO_OFFER),
    Endpoint("POST", "/calls/{answered_call_id}/audio", ANSWERING_DEVICE, AUDIO_OFFER),
    Endpoint("GET", "/cameras", SIGNED_IN),
    Endpoint("GET", "/cameras?addressId={address_id}", HOUSEHOLD),
    Endpoint("GET", "/cameras/{floor_camera_id}", BUILDING),
    Endpoint("GET", "/cameras/{camera_id}", PRIVATE),
    Endpoint("PATCH", "/cameras/{floor_camera_id}", BUILDING, CAMERA_UPDATE),
    Endpoint("PATCH", "/cameras/{camera_id}", PRIVATE, CAMERA_UPDATE),
    Endpoint("GET", "/cameras/{camera_id}/recordings", PRIVATE),
    Endpoint("GET", "/cameras/{floor_camera_id}/events", BUILDING),
    Endpoint("GET", "/cameras/{camera_id}/events", PRIVATE),
    Endpoint("GET", "/cameras/{camera_id}/event-markers", PRIVATE),
    Endpoint("GET", "/events", SIGNED_IN),
    Endpoint("GET", "/events?addressId={address_id}", HOUSEHOLD),
    Endpoint("GET", "/events?cameraId={camera_id}", PRIVATE),
    Endpoint("GET", "/exports", SIGNED_IN),
    Endpoint("POST", "/exports", PRIVATE, EXPORT),
    Endpoint("GET", "/exports/{export_id}", PRIVATE),
    Endpoint("GET", "/family", SIGNED_IN),
    Endpoint("GET", "/family?addressId={address_id}", HOLDER_ONLY),
    Endpoint("POST", "/family", HOLDER_ONLY, INVITATION),
    Endpoint("PATCH", "/family/{member_id}", HOLDER_ONLY, {"cameraIds": []}),
    Endpoint("DELETE", "/family/{member_id}", HOLDER_ONLY),
    Endpoint("GET", "/faces", SIGNED_IN),
    Endpoint("GET", "/faces?addressId={address_id}", HOUSEHOLD),
    Endpoint("POST", "/faces", HOUSEHOLD, FACE),
    Endpoint("DELETE", "/faces/{member_face_id}", HOUSEHOLD),
    Endpoint("DELETE", "/faces/{face_id}", HOLDER_ONLY),
    Endpoint("GET", "/passes", SIGNED_IN),
    Endpoint("GET", "/passes?addressId={address_id}", HOLDER_ONLY),
    Endpoint("POST", "/passes", HOLDER_ONLY, PASS),
    Endpoint("GET", "/passes/{pass_id}", HOLDER_ONLY),
    Endpoint("GET", "/passes/{pass_id}/uses", HOLDER_ONLY),
    Endpoint("DELETE", "/passes/{pass_id}", HOLDER_ONLY),
    Endpoint("GET", "/vehicles", SIGNED_IN),
    Endpoint("GET", "/vehicles?addressId={address_id}", HOLDER_ONLY),
    Endpoint("POST", "/vehicles", HOLDER_ONLY, VEHICLE),
    Endpoint("DELETE", "/vehicles/{vehicle_id}", HOLDER_ONLY),
    Endpoint("GET", "/barrier-log", SIGNED_IN),
    Endpoint("GET", "/barrier-log?addressId={address_id}", HOUSEHOLD),
]

MEDIA_ENDPOINTS = [
    MediaEndpoint("calls", "call_id", "snapshot.jpg", HOUSEHOLD),
    MediaEndpoint("calls", "call_id", "live.jpg", HOUSEHOLD),
    MediaEndpoint("calls", "answered_call_id", "live.jpg", PRIVATE),
    MediaEndpoint("cameras", "floor_camera_id", "snapshot.jpg", BUILDING),
    MediaEndpoint("cameras", "floor_camera_id", "live/index.m3u8", BUILDING),
    MediaEndpoint("cameras", "floor_camera_id", "archive/{chunk}.mp4", BUILDING),
    MediaEndpoint("cameras", "camera_id", "snapshot.jpg", PRIVATE),
    MediaEndpoint("cameras", "camera_id", "live/index.m3u8", PRIVATE),
    MediaEndpoint("cameras", "camera_id", "live/segment1.mp4", PRIVATE),
    MediaEndpoint("cameras", "camera_id", "archive/{chunk}.mp4", PRIVATE),
    MediaEndpoint("events", "floor_event_id", "thumbnail.jpg", BUILDING),
    MediaEndpoint("events", "event_id", "thumbnail.jpg", PRIVATE),
    MediaEndpoint("exports", "export_id", "clip.mp4", PRIVATE),
    MediaEndpoint("faces", "face_id", "photo.jpg", PRIVATE),
]

ENDPOINTS = [
    *API_ENDPOINTS,
    *MEDIA_ENDPOINTS,
    Endpoint("GET", "/guest/{link_token}", PUBLIC),
    Endpoint("POST", "/guest/{link_token}", PUBLIC, form=GUEST_FORM),
    Endpoint("POST", "/webhooks/opA", OPERATOR_ONLY),
    Endpoint("GET", "/health/live", PUBLIC),
    Endpoint("GET", "/health/ready", PUBLIC),
    Endpoint("GET", "/metrics", PUBLIC),
]

ENDPOINTS_BY_NAME = {str(endpoint): endpoint for endpoint in ENDPOINTS}
