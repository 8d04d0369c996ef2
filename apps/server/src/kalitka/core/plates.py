import re
from typing import Annotated

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from kalitka.core.schemas import BLANK_AS_NONE

MAX_PLATE_INPUT_LENGTH = 40
CYRILLIC_PLATE_LETTERS = "АВЕКМНОРСТУХ"
LATIN_PLATE_LETTERS = "ABEKMHOPCTYX"
LATIN_TO_CYRILLIC = str.maketrans(LATIN_PLATE_LETTERS, CYRILLIC_PLATE_LETTERS)
PLATE_PATTERN = re.compile(
    f"[{CYRILLIC_PLATE_LETTERS}][0-9]{{3}}[{CYRILLIC_PLATE_LETTERS}]{{2}}[0-9]{{2,3}}"
)


def normalize_plate(text: str) -> str | None:
    """Return a plate of the national format in upper-case Cyrillic, or None for any other text."""
    plate = re.sub(r"[\W_]", "", text).upper().removesuffix("RUS").translate(LATIN_TO_CYRILLIC)
    return plate if PLATE_PATTERN.fullmatch(plate) else None


def _validate_plate(text: str) -> str:
    plate = normalize_plate(text)
    if plate is None:
        raise PydanticCustomError("invalid_plate", "Value is not a plate of the national format")
    return plate


Plate = Annotated[str, Field(max_length=MAX_PLATE_INPUT_LENGTH), AfterValidator(_validate_plate)]
OptionalPlate = Annotated[Plate | None, BLANK_AS_NONE]
