"""Base classes and field types of the API's requests and responses."""

import re
from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
    field_validator,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

MAX_NAME_LENGTH = 60
MAX_IDEMPOTENCY_KEY_LENGTH = 64
SUPPORTED_YEARS = range(2000, 2200)
# Includes the bidirectional controls, which would reorder the text around a name.
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x01-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]")


class ResponseSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, hide_input_in_errors=True
    )

    @field_validator("*")
    @classmethod
    def reject_unstorable_text(cls, value: object) -> object:
        # PostgreSQL cannot store NUL, and UTF-8 cannot encode an unpaired surrogate.
        if isinstance(value, str) and ("\x00" in value or _has_surrogate(value)):
            raise PydanticCustomError("invalid_character", "Text contains NUL or a surrogate")
        return value


def _has_surrogate(text: str) -> bool:
    return text.encode(errors="replace").decode() != text


def _normalize_name(text: str) -> str:
    words = CONTROL_CHARACTER_PATTERN.sub(" ", text).split()
    if not any(character.isprintable() for character in "".join(words)):
        raise PydanticCustomError("string_too_short", "Text has no printable character")
    return " ".join(words)


def _normalize_instant(instant: datetime) -> datetime:
    # The bounds keep date arithmetic on any accepted value from overflowing.
    if instant.year not in SUPPORTED_YEARS:
        raise PydanticCustomError("instant_out_of_range", "Year is outside 2000-2199")
    return instant.astimezone(UTC)


def _convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


# An optional field that is left empty in a form or a query string means null.
BLANK_AS_NONE = BeforeValidator(_convert_blank_to_none)

Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH),
    AfterValidator(_normalize_name),
]
OptionalName = Annotated[Name | None, BLANK_AS_NONE]
IdempotencyKey = Annotated[str, Field(min_length=1, max_length=MAX_IDEMPOTENCY_KEY_LENGTH)]
Instant = Annotated[AwareDatetime, AfterValidator(_normalize_instant)]


class AddressQuery(RequestSchema):
    """Limits a list to one address. Without `addressId` it covers all of the caller's."""

    address_id: Annotated[UUID | None, BLANK_AS_NONE] = None


class IdempotencyHeaders(RequestSchema):
    idempotency_key: IdempotencyKey | None = Field(
        default=None,
        alias="Idempotency-Key",
        description="Random for each tap. A request that repeats it gets the first result.",
    )
