import logging
import re
from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from dev.simulator.schemas import OperatorMode
from tests.support.access import create_pass, post_guest_open, revoke_pass
from tests.support.concurrency import run_in_parallel


def read_first_form(response):
    form_html = re.search(r"<form.*?</form>", response.text, re.DOTALL).group()
    return dict(re.findall(r'name="(\w+)" value="([^"]+)"', form_html))


@pytest.fixture
def tap_open(anonymous_client):
    return partial(post_guest_open, anonymous_client)


def test_submitting_the_rendered_form_opens_its_door(anonymous_client, guest_pass, simulator):
    form = read_first_form(anonymous_client.get(guest_pass["linkUrl"]))

    anonymous_client.post(guest_pass["linkUrl"], data=form)

    [command] = simulator.list_door_commands()
    assert (command.door_name, command.result) == ("Entrance 2", "opened")


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_prefetch_opens_nothing(anonymous_client, guest_pass, simulator, method):
    form = read_first_form(anonymous_client.get(guest_pass["linkUrl"]))

    anonymous_client.open(guest_pass["linkUrl"], method=method, query_string=form)

    assert simulator.list_door_commands() == []


def test_page_confirms_the_opening(guest_pass, door, tap_open):
    assert "Opened" in tap_open(guest_pass, door).text


def test_later_reload_does_not_repeat_the_confirmation(
    anonymous_client, guest_pass, door, tap_open, advance_clock
):
    result_url = tap_open(guest_pass, door).request.url
    advance_clock(minutes=1)

    assert "Opened" not in anonymous_client.get(result_url).text


def test_double_tap_sends_one_command(guest_pass, door, tap_open, simulator):
    responses = run_in_parallel([partial(tap_open, guest_pass, door, key=uuid4())] * 2)

    assert all("Opened" in response.text for response in responses)
    assert len(simulator.list_door_commands()) == 1


def test_tap_on_the_next_page_sends_a_new_command(
    anonymous_client, guest_pass, door, tap_open, simulator
):
    next_form = read_first_form(tap_open(guest_pass, door))

    anonymous_client.post(guest_pass["linkUrl"], data=next_form)

    assert len(simulator.list_door_commands()) == 2


def test_page_reports_an_unreachable_panel(guest_pass, door, tap_open, simulator, contract):
    simulator.set_door_status(contract.contract_no, online=False)

    assert "No connection to the panel" in tap_open(guest_pass, door).text


def test_page_reports_a_lost_reply(guest_pass, door, tap_open, simulator, contract):
    simulator.set_mode(contract.operator, OperatorMode.GARBAGE)

    assert "The panel did not reply" in tap_open(guest_pass, door).text


def test_pass_that_has_not_started_opens_nothing(holder_client, address, door, tap_open, simulator):
    tap_open(create_pass(holder_client, address, starts_in=timedelta(hours=1)), door)

    assert simulator.list_door_commands() == []


def test_expired_pass_opens_nothing(guest_pass, door, tap_open, simulator, advance_clock):
    advance_clock(hours=2)

    tap_open(guest_pass, door)

    assert simulator.list_door_commands() == []


def test_revoked_pass_opens_nothing(holder_client, guest_pass, door, tap_open, simulator):
    revoke_pass(holder_client, guest_pass)

    tap_open(guest_pass, door)

    assert simulator.list_door_commands() == []


def test_barrier_pass_does_not_open_a_door(holder_client, address, door, tap_open, simulator):
    tap_open(create_pass(holder_client, address, type="barrier"), door)

    assert simulator.list_door_commands() == []


def test_door_pass_does_not_open_the_barrier(holder_client, address, barrier, tap_open, simulator):
    tap_open(create_pass(holder_client, address, type="door"), barrier)

    assert simulator.list_door_commands() == []


def test_pass_does_not_open_the_holders_other_building(
    holder_client, guest_pass, tap_open, simulator
):
    other_address = holder_client.link_contract(simulator.create_contract(building="other"))

    tap_open(guest_pass, other_address["doors"][0])

    assert simulator.list_door_commands() == []


@pytest.mark.parametrize("form", [{}, {"doorId": "x", "key": "x"}, {"key": "x" * 100_000}])
def test_malformed_form_is_an_html_error(anonymous_client, guest_pass, form):
    response = anonymous_client.post(guest_pass["linkUrl"], data=form)

    assert (response.status_code, response.mimetype) == (400, "text/html")


def test_eleventh_tap_in_a_minute_is_refused(guest_pass, door, tap_open, simulator):
    responses = [tap_open(guest_pass, door) for _ in range(11)]

    assert (responses[-1].status_code, responses[-1].mimetype) == (429, "text/html")
    assert len(simulator.list_door_commands()) == 10


def test_logs_omit_the_link(guest_pass, door, tap_open, caplog, capsys):
    caplog.set_level(logging.INFO)

    for _ in range(11):
        tap_open(guest_pass, door)

    assert guest_pass["linkUrl"].split("/")[-1] not in caplog.text + capsys.readouterr().out
