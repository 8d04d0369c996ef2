import re
import secrets
from typing import Annotated

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

CODE_LENGTH = 6
MAX_CODE_INPUT_LENGTH = 32


def generate_numeric_code() -> str:
    return f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"


def _extract_digits(text: str) -> str:
    digits = re.sub(r"[^0-9]", "", text)
    if not digits:
        raise PydanticCustomError("invalid_code", "Value has no digits")
    return digits


SmsCode = Annotated[str, Field(max_length=MAX_CODE_INPUT_LENGTH), AfterValidator(_extract_digits)]
