"""The names that residents type, in the language of the seeded household."""

from kalitka.core.localization import Language

RUSSIAN_NAMES = {
    "Anna": "Анна",
    "Mikhail": "Михаил",
    "Galina": "Галина",
    "Studio": "Студия",
    "Cleaner": "Уборка",
    "Courier": "Курьер",
    "Sofa delivery": "Доставка дивана",
    "Weekend guests": "Гости на выходные",
    "Anna's car": "Машина Анны",
    "Mikhail's car": "Машина Михаила",
    "Dad's car": "Папина машина",
}


def translate_name(english_name: str, language: Language) -> str:
    return RUSSIAN_NAMES[english_name] if language is Language.RU else english_name
