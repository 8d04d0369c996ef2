import pytest
from hypothesis import example, given
from hypothesis import strategies as st

from kalitka.core.phones import normalize_phone
from tests.support.cases import load_cases


@pytest.mark.parametrize(("text", "expected"), load_cases("phones"))
def test_phone_is_normalized_as_in_the_app(text, expected):
    assert normalize_phone(text) == expected


@given(
    prefix=st.sampled_from(["", "8", "7", "+7"]),
    digits=st.from_regex(r"9[0-9]{9}", fullmatch=True),
    separator=st.sampled_from(["", " ", "-", "–", ".", "\u00a0", "\u2011", "\u202f"]),
)
@example(prefix="+7", digits="9123456789", separator="\u202f")
def test_prefix_and_separators_do_not_change_the_phone(prefix, digits, separator):
    text = separator.join([prefix, digits[:3], digits[3:6], digits[6:8], digits[8:]])

    assert normalize_phone(text) == f"+7{digits}"


@given(st.text() | st.from_regex(r"[+0-9 ()-]{8,18}", fullmatch=True))
def test_normalization_is_idempotent(text):
    phone = normalize_phone(text)

    assert phone is None or normalize_phone(phone) == phone
