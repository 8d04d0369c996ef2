from typing import Annotated

import phonenumbers
from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

PHONE_REGION = "RU"
MAX_PHONE_INPUT_LENGTH = 40


def normalize_phone(text: str) -> str | None:
    """Return a Russian mobile number in E.164 format, or None for any other text."""
    # phonenumbers rejects some of the spaces that a paste contains, such as U+202F.
    compact_text = "".join(text.split())
    try:
        number = phonenumbers.parse(compact_text, PHONE_REGION)
    except phonenumbers.NumberParseException:
        return None
    is_mobile = phonenumbers.number_type(number) == phonenumbers.PhoneNumberType.MOBILE
    if not is_mobile or not phonenumbers.is_valid_number_for_region(number, PHONE_REGION):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def format_phone(phone: str) -> str:
    number = phonenumbers.parse(phone)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)


def _validate_phone(text: str) -> str:
    phone = normalize_phone(text)
    if phone is None:
        raise PydanticCustomError("invalid_phone", "Value is not a Russian mobile number")
    return phone


Phone = Annotated[str, Field(max_length=MAX_PHONE_INPUT_LENGTH), AfterValidator(_validate_phone)]
