from datetime import datetime, timedelta

from kalitka.core.localization import Language

WEEKDAY_NAMES = {
    Language.EN: "Mon Tue Wed Thu Fri Sat Sun",
    Language.RU: "пн вт ср чт пт сб вс",
}
MONTH_NAMES = {
    Language.EN: "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec",
    Language.RU: "янв. февр. марта апр. мая июня июля авг. сент. окт. нояб. дек.",
}
DATE_FORMATS = {Language.EN: "{weekday} {day} {month}", Language.RU: "{weekday}, {day} {month}"}


def format_date(instant: datetime, language: Language) -> str:
    return DATE_FORMATS[language].format(
        weekday=WEEKDAY_NAMES[language].split()[instant.weekday()],
        day=instant.day,
        month=MONTH_NAMES[language].split()[instant.month - 1],
    )


def format_utc_offset(instant: datetime) -> str:
    """Return text such as `UTC+3` or `UTC+5:30`."""
    offset = instant.utcoffset() or timedelta()
    hours, minutes = divmod(abs(offset) // timedelta(minutes=1), 60)
    sign = "−" if offset < timedelta() else "+"
    return f"UTC{sign}{hours}:{minutes:02d}".removesuffix(":00")
