import unicodedata
from base64 import urlsafe_b64encode
from datetime import UTC, datetime, timedelta, timezone

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pydantic import TypeAdapter, ValidationError

from kalitka.accounts.schemas import ContractReference
from kalitka.core.errors import InvalidInputError
from kalitka.core.pagination import MAX_CURSOR_LENGTH, decode_cursor, encode_cursor
from kalitka.core.schemas import Instant, Name
from kalitka.households.link_routes import build_contract_rate_limit_key

INVISIBLE_CHARACTERS = " \t\n\x1f\x7f\u00a0\u200b\u202e\ufeff"

parse_name = TypeAdapter(Name).validate_python
parse_instant = TypeAdapter(Instant).validate_python

time_zones = st.integers(-12 * 60, 14 * 60).map(lambda offset: timezone(timedelta(minutes=offset)))
instants = st.timedeltas(timedelta(), timedelta(days=70_000)).map(
    lambda offset: datetime(2000, 1, 2, tzinfo=UTC) + offset
)
names = st.text(st.characters(codec="utf-8", min_codepoint=1), max_size=59).map(
    lambda text: f"A{text}"
)


@given(instants, st.uuids())
def test_cursor_round_trips_within_its_length_limit(instant, row_id):
    cursor = encode_cursor(instant, row_id)

    assert len(cursor) <= MAX_CURSOR_LENGTH
    assert decode_cursor(cursor) == (instant, row_id)


@given(st.text() | st.binary().map(lambda content: urlsafe_b64encode(content).decode()))
def test_arbitrary_cursor_is_invalid_input(cursor):
    with pytest.raises(InvalidInputError):
        decode_cursor(cursor)


@given(instants, time_zones)
def test_offset_does_not_change_an_instant(instant, time_zone):
    text = instant.astimezone(time_zone).isoformat()

    assert parse_instant(text).isoformat() == instant.isoformat()


@pytest.mark.parametrize("text", ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"])
def test_instant_near_an_overflow_is_refused(text):
    with pytest.raises(ValidationError, match="instant_out_of_range"):
        parse_instant(text)


@given(names)
def test_name_has_no_control_character_or_line_break(text):
    categories = {unicodedata.category(character) for character in parse_name(text)}

    assert categories.isdisjoint({"Cc", "Zl", "Zp"})


@given(names)
def test_name_normalization_is_idempotent(text):
    assert parse_name(parse_name(text)) == parse_name(text)


@given(st.text(INVISIBLE_CHARACTERS))
def test_invisible_name_is_refused(text):
    with pytest.raises(ValidationError):
        parse_name(text)


def test_name_keeps_an_emoji_sequence():
    assert parse_name("👩\u200d👧 Мама") == "👩\u200d👧 Мама"


@given(st.from_regex(r"[№# ]?[Aa][-. –]?[Bb][-. –]?1[-. –]?2 ?", fullmatch=True))
def test_every_spelling_of_a_contract_number_shares_one_rate_limit(contract_no):
    contract = ContractReference(operator="opA", contract_no=contract_no)

    assert build_contract_rate_limit_key(contract) == "opA/ab12"
