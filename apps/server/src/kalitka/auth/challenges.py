"""Sign-in codes. Attempts are counted in PostgreSQL, so the lock holds while Redis is down."""

import hmac
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from kalitka.auth.errors import (
    CodeAlreadySentError,
    CodeExpiredError,
    SignInLockedError,
    WrongCodeError,
)
from kalitka.auth.models import SignInChallenge
from kalitka.core.clock import get_current_time, get_seconds_until
from kalitka.core.database import commit_transaction, db
from kalitka.core.localization import Language, LocalizedText
from kalitka.core.one_time_codes import generate_numeric_code
from kalitka.core.settings import get_settings
from kalitka.integrations.sms import SmsUnavailableError, send_sms

CODE_LIFETIME = timedelta(minutes=5)
RESEND_INTERVAL = timedelta(seconds=60)
MAX_FAILED_ATTEMPT_COUNT = 5
LOCK_DURATION = timedelta(minutes=10)

CODE_TEXT: LocalizedText = {
    Language.RU: "Код для входа в приложение «Калитка»: {code}. Никому его не сообщайте.",
    Language.EN: "Your Kalitka sign-in code: {code}. Do not share it with anyone.",
}


def send_code(phone: str, language: Language) -> None:
    challenge = _lock_challenge(phone)
    _require_attempts_left(challenge)
    if challenge.sent_at and get_current_time() < challenge.sent_at + RESEND_INTERVAL:
        raise CodeAlreadySentError(
            f"A code was sent less than {RESEND_INTERVAL.seconds} s ago",
            retry_after_seconds=get_seconds_until(challenge.sent_at + RESEND_INTERVAL),
        )
    code = generate_numeric_code()
    challenge.code_hash = _hash_code(phone, code)
    challenge.sent_at = get_current_time()
    commit_transaction()
    try:
        send_sms(phone, CODE_TEXT[language].format(code=code))
    except SmsUnavailableError:
        # An undelivered code must not start the resend interval.
        challenge.sent_at = None
        commit_transaction()
        raise


def consume_code(phone: str, code: str) -> None:
    """Delete the challenge in the caller's transaction, or commit the wrong attempt and raise."""
    challenge = _lock_challenge(phone)
    _require_attempts_left(challenge)
    if not challenge.sent_at or get_current_time() >= challenge.sent_at + CODE_LIFETIME:
        raise CodeExpiredError("The phone has no valid code")
    if not hmac.compare_digest(challenge.code_hash or "", _hash_code(phone, code)):
        _record_failed_attempt(challenge)
        commit_transaction()
        raise WrongCodeError(
            "The code does not match", retry_after_seconds=_get_lock_seconds(challenge)
        )
    db.session.delete(challenge)


def _lock_challenge(phone: str) -> SignInChallenge:
    # The upsert's row lock serialises parallel guesses, so they get no extra attempts.
    return db.session.scalars(
        insert(SignInChallenge)
        .values(phone=phone)
        .on_conflict_do_update(index_elements=["phone"], set_={"phone": phone})
        .returning(SignInChallenge)
    ).one()


def _hash_code(phone: str, code: str) -> str:
    # The hash is keyed, because an unkeyed hash of six digits is reversed by enumeration.
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, f"sign-in/{phone}/{code}".encode(), "sha256").hexdigest()


def _count_failed_attempts(challenge: SignInChallenge) -> int:
    return challenge.failed_attempt_count if get_current_time() < challenge.attempts_reset_at else 0


def _record_failed_attempt(challenge: SignInChallenge) -> None:
    challenge.failed_attempt_count = _count_failed_attempts(challenge) + 1
    challenge.attempts_reset_at = get_current_time() + LOCK_DURATION


def _get_lock_seconds(challenge: SignInChallenge) -> int | None:
    """Return the remaining duration of the lock, or None while attempts are left."""
    if _count_failed_attempts(challenge) < MAX_FAILED_ATTEMPT_COUNT:
        return None
    return get_seconds_until(challenge.attempts_reset_at)


def _require_attempts_left(challenge: SignInChallenge) -> None:
    if lock_seconds := _get_lock_seconds(challenge):
        raise SignInLockedError(
            f"The phone is locked after {MAX_FAILED_ATTEMPT_COUNT} wrong codes",
            retry_after_seconds=lock_seconds,
        )
