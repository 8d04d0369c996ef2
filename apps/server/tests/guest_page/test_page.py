import re
from datetime import UTC, datetime, timedelta
from unittest.mock import patch
from zoneinfo import ZoneInfo

import pytest
from markupsafe import Markup

from kalitka.guest_page.dates import format_utc_offset
from kalitka.guest_page.texts import ENGLISH_TEXTS, RUSSIAN_TEXTS
from tests.support.access import create_pass, revoke_pass


def read_main_text(response):
    main_html = re.search(r"<main>(.*?)(<script|</main>)", response.text, re.DOTALL).group(1)
    return Markup(main_html).striptags()


def list_button_names(response):
    return re.findall(r'<button[^>]*aria-label="([^"]+)"', response.text)


@pytest.fixture
def get_page(anonymous_client):
    return lambda guest_pass: anonymous_client.get(f"{guest_pass['linkUrl']}?lang=en")


def test_page_shows_the_building_and_entrance(guest_pass, get_page):
    assert "Lesnaya 12 Entrance 2" in read_main_text(get_page(guest_pass))


def test_page_shows_the_code_and_how_to_type_it(guest_pass, get_page):
    assert f"{guest_pass['code']} Type these six digits" in read_main_text(get_page(guest_pass))


def test_page_shows_the_plate(guest_pass, get_page):
    assert "А 123 ВС 77" in read_main_text(get_page(guest_pass))


def test_page_omits_the_name_that_the_holder_gave_the_guest(guest_pass, get_page):
    assert guest_pass["guestName"] not in get_page(guest_pass).text


def test_validity_is_in_the_time_zone_of_the_address(holder_client, address, get_page):
    guest_pass = create_pass(
        holder_client, address, validFrom="2099-01-09T10:00:00Z", validTo="2099-01-10T22:30:00Z"
    )

    assert "From 13:00 Fri 9 Jan Until 01:30 Sun 11 Jan" in read_main_text(get_page(guest_pass))


@pytest.mark.parametrize(
    ("time_zone", "expected"),
    [("Europe/Moscow", "UTC+3"), ("Asia/Kolkata", "UTC+5:30"), ("America/St_Johns", "UTC−3:30")],
)
def test_format_utc_offset_omits_zero_minutes(time_zone, expected):
    instant = datetime(2026, 1, 9, tzinfo=UTC).astimezone(ZoneInfo(time_zone))

    assert format_utc_offset(instant) == expected


@pytest.mark.parametrize(
    ("pass_type", "expected_names"),
    [
        ("door", ["Open Entrance 2", "Open Yard gate"]),
        ("barrier", ["Open Barrier"]),
        ("both", ["Open Entrance 2", "Open Yard gate", "Open Barrier"]),
    ],
)
def test_page_has_a_button_for_each_covered_door(
    holder_client, address, get_page, pass_type, expected_names
):
    guest_pass = create_pass(holder_client, address, type=pass_type)

    assert list_button_names(get_page(guest_pass)) == expected_names


def test_pass_that_has_not_started_disables_its_buttons(holder_client, address, get_page):
    response = get_page(create_pass(holder_client, address, starts_in=timedelta(hours=1)))

    assert "Not valid yet" in read_main_text(response)
    assert len(re.findall(r"<button[^>]*disabled", response.text)) == 3


def test_page_reloads_when_the_pass_starts(holder_client, address, get_page):
    response = get_page(create_pass(holder_client, address, starts_in=timedelta(hours=1)))

    assert int(response.headers["Refresh"].split(";")[0]) == pytest.approx(3600, abs=60)


def test_unconfirmed_pass_says_that_it_is_activating(
    holder_client, address, get_page, simulate_outage
):
    with simulate_outage():
        response = get_page(create_pass(holder_client, address))

    assert "still being activated" in read_main_text(response)


def test_expired_pass_shows_only_a_notice(guest_pass, get_page, advance_clock):
    advance_clock(hours=2)

    response = get_page(guest_pass)

    assert response.status_code == 410
    assert read_main_text(response) == f"This pass has expired {ENGLISH_TEXTS['expired_hint']}"


def test_revoked_pass_shows_only_a_notice(holder_client, guest_pass, get_page):
    revoke_pass(holder_client, guest_pass)

    response = get_page(guest_pass)

    assert response.status_code == 410
    assert read_main_text(response) == f"This pass was revoked {ENGLISH_TEXTS['revoked_hint']}"


@pytest.mark.parametrize("token", ["", "0" * 32, "a/b", "%00"])
def test_unknown_link_is_an_html_page(anonymous_client, token):
    response = anonymous_client.get(f"/guest/{token}?lang=en")

    assert response.status_code == 404
    assert "Pass not found" in read_main_text(response)


def test_unexpected_error_is_an_html_page(guest_pass, get_page):
    with patch("kalitka.guest_page.service.describe_pass", side_effect=RuntimeError):
        response = get_page(guest_pass)

    assert response.status_code == 500
    assert "Something went wrong" in read_main_text(response)


@pytest.mark.parametrize(
    ("query", "accept_language", "expected_text"),
    [
        ("", "", "Код домофона"),
        ("", "de", "Код домофона"),
        ("", "ru-RU,en;q=0.5", "Код домофона"),
        ("", "en-GB", "Door code"),
        ("?lang=ru", "en-GB", "Код домофона"),
        ("?lang=xx", "en-GB", "Door code"),
    ],
)
def test_language_follows_the_link_then_the_browser(
    anonymous_client, guest_pass, query, accept_language, expected_text
):
    response = anonymous_client.get(
        guest_pass["linkUrl"] + query, headers={"Accept-Language": accept_language}
    )

    assert expected_text in read_main_text(response)


def test_languages_have_the_same_texts():
    assert RUSSIAN_TEXTS.keys() == ENGLISH_TEXTS.keys()


@pytest.mark.parametrize(
    ("header", "expected_value"),
    [
        ("Cache-Control", "no-store"),
        ("X-Robots-Tag", "noindex, nofollow"),
        ("Referrer-Policy", "no-referrer"),
    ],
)
def test_header_keeps_the_link_private(guest_pass, get_page, header, expected_value):
    assert get_page(guest_pass).headers[header] == expected_value


def test_page_loads_no_other_resource(guest_pass, get_page):
    response = get_page(guest_pass)

    assert "default-src 'none'" in response.headers["Content-Security-Policy"]
    assert not re.search(r"https?://|src=", response.text)


def test_operator_text_is_escaped(holder_client, simulator, get_page):
    address = holder_client.link_contract(simulator.create_contract(street="<b>Lesnaya</b>"))

    assert "&lt;b&gt;Lesnaya" in get_page(create_pass(holder_client, address)).text
