import pytest
from hypothesis import given
from hypothesis import strategies as st

from kalitka.core.plates import normalize_plate
from tests.support.cases import load_cases

LATIN_LETTERS = dict(zip("АВЕКМНОРСТУХ", "ABEKMHOPCTYX", strict=True))

plates = st.from_regex(r"[АВЕКМНОРСТУХ][0-9]{3}[АВЕКМНОРСТУХ]{2}[0-9]{2,3}", fullmatch=True)
separators = st.sampled_from(["", " ", "-", "\u00a0", "|"])


@st.composite
def spell_plate(draw, plate):
    text = ""
    for character in plate:
        latin = LATIN_LETTERS.get(character, character)
        variants = [character, character.lower(), latin, latin.lower()]
        text += draw(st.sampled_from(variants)) + draw(separators)
    return text + draw(st.sampled_from(["", "RUS", " rus "]))


@pytest.mark.parametrize(("text", "expected"), load_cases("plates"))
def test_normalize_plate_matches_the_shared_cases(text, expected):
    assert normalize_plate(text) == expected


@given(plates, st.data())
def test_every_spelling_normalizes_to_the_same_plate(plate, data):
    assert normalize_plate(data.draw(spell_plate(plate))) == plate


@given(plates, st.sampled_from("БГДЖЗИЛПФЦЧШЩЭЮЯDFGIJLNQRSUVWZ"))
def test_letter_outside_the_plate_alphabet_is_rejected(plate, letter):
    assert normalize_plate(letter + plate[1:]) is None


@given(plates, st.characters(categories=["Nd"], min_codepoint=128))
def test_non_ascii_digit_is_rejected(plate, digit):
    assert normalize_plate(plate[:-1] + digit) is None


@given(st.text() | plates.flatmap(spell_plate))
def test_normalization_is_idempotent(text):
    plate = normalize_plate(text)

    assert plate is None or normalize_plate(plate) == plate
