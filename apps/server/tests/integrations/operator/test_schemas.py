import base64
import json

import pytest
from pydantic import TypeAdapter, ValidationError

from kalitka.integrations.operator.events import parse_event
from kalitka.integrations.operator.schemas import (
    JPEG_SIGNATURE,
    MAX_JPEG_BYTES,
    MAX_SDP_LENGTH,
    ContractVerification,
    ExternalId,
    Sdp,
    StreamPath,
    Text,
    TimeZoneName,
)


def build_call_body(**fields):
    body = {
        "type": "call.started",
        "occurredAt": "2027-01-09T14:32:00+03:00",
        "callId": "call-1",
        "doorId": "door-1",
        "contractNo": "100001",
        "addressId": "flat-48",
    }
    return json.dumps(body | fields).encode()


@pytest.mark.parametrize("encode", [base64.b64encode, base64.urlsafe_b64encode])
def test_inline_jpeg_is_decoded_from_either_base64_alphabet(encode):
    event = parse_event(build_call_body(snapshot=encode(JPEG_SIGNATURE).decode()))

    assert event.snapshot == JPEG_SIGNATURE


def test_unknown_event_field_is_ignored():
    assert parse_event(build_call_body(firmware="2.1")).call_id == "call-1"


@pytest.mark.parametrize(
    "image", [b"<svg></svg>", JPEG_SIGNATURE + bytes(MAX_JPEG_BYTES)], ids=["svg", "oversized"]
)
def test_invalid_inline_image_is_refused(image):
    with pytest.raises(ValidationError):
        parse_event(build_call_body(snapshot=base64.b64encode(image).decode()))


@pytest.mark.parametrize(
    "instant", ["2027-01-09T14:32:00", "0001-01-01T00:00:00+03:00", "9999-12-31T23:59:59Z"]
)
def test_instant_without_an_offset_or_out_of_range_is_refused(instant):
    with pytest.raises(ValidationError):
        parse_event(build_call_body(occurredAt=instant))


@pytest.mark.parametrize(
    ("value_type", "value"),
    [
        (ExternalId, ".."),
        (ExternalId, "door/1"),
        (StreamPath, "yard/../flat-48"),
        (Text, "Entrance\x00"),
        (TimeZoneName, "Europe/Atlantis"),
        (TimeZoneName, "Europe"),
        pytest.param(Sdp, "v" * (MAX_SDP_LENGTH + 1), id="oversized-sdp"),
    ],
)
def test_invalid_value_is_refused(value_type, value):
    with pytest.raises(ValidationError):
        TypeAdapter(value_type).validate_python(value)


def test_validation_error_omits_the_password():
    with pytest.raises(ValidationError) as raised:
        ContractVerification(contract_no="100001", password="lesnaya48", sms_code="123456")

    assert "lesnaya48" not in str(raised.value)
