import pytest
from sqlalchemy import select

from dev.ports import allocate_port
from kalitka.auth.models import SignInChallenge
from kalitka.auth.tasks import apply_retention
from kalitka.core.database import db
from tests.support.concurrency import run_in_parallel
from tests.support.devices import read_sms_code
from tests.support.responses import read_error

PHONE = "+79123456789"
WRONG_CODE = "0"


def request_code(client, phone=PHONE, **fields):
    return client.post("/auth/code", json={"phone": phone, **fields})


def verify_code(client, code, phone=PHONE):
    return client.post("/auth/verify", json={"phone": phone, "code": code})


def fail_verification(client, attempt_count):
    return [verify_code(client, WRONG_CODE) for _ in range(attempt_count)]


def list_challenges(app):
    with app.app_context():
        return db.session.execute(select(SignInChallenge.__table__)).all()


@pytest.fixture
def code(anonymous_client, simulator):
    request_code(anonymous_client)
    return read_sms_code(simulator, PHONE)


def test_correct_code_gives_a_working_access_token(anonymous_client, code):
    token = verify_code(anonymous_client, code).json["accessToken"]

    response = anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json["phone"] == PHONE


def test_phone_is_accepted_as_typed(anonymous_client, code):
    assert verify_code(anonymous_client, code, "8 (912) 345-67-89").status_code == 200


def test_code_is_accepted_with_separators(anonymous_client, code):
    assert verify_code(anonymous_client, f" {code[:3]}-{code[3:]}").status_code == 200


def test_second_sign_in_reaches_the_same_user(sign_in):
    assert sign_in(PHONE).user_id == sign_in(PHONE).user_id


def test_code_is_not_stored_in_plain_text(app, code):
    [challenge] = list_challenges(app)

    assert code not in challenge


def test_code_is_single_use(anonymous_client, code):
    verify_code(anonymous_client, code)

    assert verify_code(anonymous_client, code).json["code"] == "code_expired"


def test_parallel_uses_of_one_code_create_one_session(anonymous_client, code):
    responses = run_in_parallel([lambda: verify_code(anonymous_client, code)] * 10)

    assert [response.status_code for response in responses].count(200) == 1


def test_code_does_not_sign_in_another_phone(anonymous_client, code):
    assert verify_code(anonymous_client, code, "+79123456780").status_code == 400


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(290, 200), (300, 400)])
def test_code_is_valid_for_five_minutes(
    anonymous_client, code, advance_clock, age_seconds, expected_status
):
    advance_clock(seconds=age_seconds)

    assert verify_code(anonymous_client, code).status_code == expected_status


def test_five_wrong_codes_lock_the_phone(anonymous_client, code):
    responses = fail_verification(anonymous_client, 6)

    assert [response.status_code for response in responses] == [400] * 5 + [423]


def test_fifth_wrong_code_states_the_lock_duration(anonymous_client, code):
    *_, fourth_response, fifth_response = fail_verification(anonymous_client, 5)

    assert "retryAfterSeconds" not in fourth_response.json
    assert fifth_response.json["retryAfterSeconds"] == pytest.approx(600, abs=9)


def test_lock_states_its_remaining_time(anonymous_client, code, advance_clock):
    fail_verification(anonymous_client, 5)
    advance_clock(minutes=4)

    response = verify_code(anonymous_client, code)

    assert response.json["retryAfterSeconds"] == pytest.approx(360, abs=9)


def test_locked_phone_refuses_the_correct_code(anonymous_client, code):
    fail_verification(anonymous_client, 5)

    assert verify_code(anonymous_client, code).status_code == 423


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(590, 423), (600, 200)])
def test_lock_blocks_new_codes_for_ten_minutes(
    anonymous_client, code, advance_clock, age_seconds, expected_status
):
    fail_verification(anonymous_client, 5)
    advance_clock(seconds=age_seconds)

    assert request_code(anonymous_client).status_code == expected_status


def test_resend_gives_no_extra_attempts(anonymous_client, code, advance_clock):
    fail_verification(anonymous_client, 4)
    advance_clock(seconds=60)
    request_code(anonymous_client)

    responses = fail_verification(anonymous_client, 2)

    assert [response.status_code for response in responses] == [400, 423]


def test_parallel_guesses_give_no_extra_attempts(app, anonymous_client, code):
    run_in_parallel([lambda: verify_code(anonymous_client, WRONG_CODE)] * 20)

    [challenge] = list_challenges(app)
    assert challenge.failed_attempt_count == 5


def test_cleanup_keeps_a_lock(anonymous_client, code, advance_clock):
    fail_verification(anonymous_client, 5)
    advance_clock(minutes=9)

    apply_retention()

    assert request_code(anonymous_client).status_code == 423


def test_cleanup_deletes_an_expired_code(app, code, advance_clock):
    advance_clock(minutes=6)

    apply_retention()

    assert list_challenges(app) == []


def test_early_resend_is_refused(anonymous_client, code):
    response = request_code(anonymous_client)

    assert read_error(response) == (429, "code_already_sent")


def test_code_requests_are_limited_per_phone(anonymous_client, simulator, advance_clock):
    for _ in range(11):
        response = request_code(anonymous_client)
        advance_clock(seconds=60)

    assert response.json["code"] == "rate_limited"
    assert len(simulator.list_sms_texts(PHONE)) == 10


def test_response_does_not_reveal_whether_the_user_exists(anonymous_client, stranger_client):
    known_response = request_code(anonymous_client, stranger_client.phone)
    unknown_response = request_code(anonymous_client)

    assert known_response.data == unknown_response.data


@pytest.mark.parametrize(("language", "expected_text"), [("ru", "Калитка"), ("en", "Kalitka")])
def test_sms_uses_the_requested_language(anonymous_client, simulator, language, expected_text):
    request_code(anonymous_client, language=language)

    assert expected_text in simulator.list_sms_texts(PHONE)[0]


def test_failed_sms_can_be_requested_again_at_once(anonymous_client, settings, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(settings.sms, "smtp_port", allocate_port())
        failed_response = request_code(anonymous_client)

    assert failed_response.json["code"] == "sms_unavailable"
    assert request_code(anonymous_client).status_code == 200
