from collections.abc import Mapping
from enum import StrEnum


class Language(StrEnum):
    RU = "ru"
    EN = "en"


LocalizedText = Mapping[Language, str]
