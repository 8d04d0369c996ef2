"""Sign-in codes. Attempts are counted in PostgreSQL, so the lock holds while Redis is down."""

import hmac
from datetime import timedelta

from sqlalchemy import delete, or_
from sqlalchemy.dialects.postgresql import insert

from kalitka.auth.models import SignInChallenge
from kalitka.core.clock import get_current_time, get_seconds_until
from kalitka.core.database import commit_transaction, db
from kalitka.core.errors import ApiError, RateLimitError
from kalitka.core.localization import Language, LocalizedText
from kalitka.core.one_time_codes import generate_numeric_code
from kalitka.core.settings import get_settings
from kalitka.integrations.sms import SmsUnavailableError, send_sms

CODE_LIFETIME = timedelta(minutes=5)
RESEND_INTERVAL = timedelta(seconds=60)
MAX_FAILED_ATTEMPT_COUNT = 5
LOCK_DURATION = timedelta(minutes=10)

CODE_MESSAGE: LocalizedText = {
    Language.RU: "Код для входа в приложение «Калитка»: {code}. Никому его не сообщайте.",
    Language.EN: "Your Kalitka sign-in code: {code}. Do not share it with anyone.",
}


class WrongCodeError(ApiError):
    code = "wrong_code"


class CodeExpiredError(ApiError):
    code = "code_expired"


class CodeAlreadySentError(RateLimitError):
    code = "code_already_sent"


class SignInLockedError(ApiError):
    status = 423
    code = "sign_in_locked"


def send_code(phone: str, language: Language) -> None:
    challenge = lock_challenge(phone)
    require_attempts_left(challenge)
    if challenge.sent_at and get_current_time() < challenge.sent_at + RESEND_INTERVAL:
        raise CodeAlreadySentError(
            f"A code was sent less than {RESEND_INTERVAL.seconds} s ago",
            retry_after_seconds=get_seconds_until(challenge.sent_at + RESEND_INTERVAL),
        )
    code = generate_numeric_code()
    challenge.code_hash = hash_code(phone, code)
    challenge.sent_at = get_current_time()
    commit_transaction()
    try:
        send_sms(phone, CODE_MESSAGE[language].format(code=code))
    except SmsUnavailableError:
        # An undelivered code must not start the resend interval.
        challenge.sent_at = None
        commit_transaction()
        raise


def consume_code(phone: str, code: str) -> None:
    """Delete the challenge in the caller's transaction, or commit the wrong attempt and raise."""
    challenge = lock_challenge(phone)
    require_attempts_left(challenge)
    if not challenge.sent_at or get_current_time() >= challenge.sent_at + CODE_LIFETIME:
        raise CodeExpiredError("The phone has no valid code")
    if not hmac.compare_digest(challenge.code_hash or "", hash_code(phone, code)):
        record_failed_attempt(challenge)
        commit_transaction()
        raise WrongCodeError(
            "The code does not match", retry_after_seconds=get_lock_seconds(challenge)
        )
    db.session.delete(challenge)


def delete_expired_challenges() -> None:
    now = get_current_time()
    db.session.execute(
        delete(SignInChallenge).where(
            or_(SignInChallenge.sent_at.is_(None), SignInChallenge.sent_at < now - CODE_LIFETIME),
            SignInChallenge.attempts_reset_at < now,
        )
    )
    commit_transaction()


def lock_challenge(phone: str) -> SignInChallenge:
    # The upsert's row lock serialises parallel guesses, so they get no extra attempts.
    return db.session.scalars(
        insert(SignInChallenge)
        .values(phone=phone)
        .on_conflict_do_update(index_elements=["phone"], set_={"phone": phone})
        .returning(SignInChallenge)
    ).one()


def hash_code(phone: str, code: str) -> str:
    # The hash is keyed, because an unkeyed hash of six digits is reversed by enumeration.
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, f"sign-in/{phone}/{code}".encode(), "sha256").hexdigest()


def count_failed_attempts(challenge: SignInChallenge) -> int:
    return challenge.failed_attempt_count if get_current_time() < challenge.attempts_reset_at else 0


def record_failed_attempt(challenge: SignInChallenge) -> None:
    challenge.failed_attempt_count = count_failed_attempts(challenge) + 1
    challenge.attempts_reset_at = get_current_time() + LOCK_DURATION


def get_lock_seconds(challenge: SignInChallenge) -> int | None:
    """Return the remaining duration of the lock, or None while attempts are left."""
    if count_failed_attempts(challenge) < MAX_FAILED_ATTEMPT_COUNT:
        return None
    return get_seconds_until(challenge.attempts_reset_at)


def require_attempts_left(challenge: SignInChallenge) -> None:
    if lock_seconds := get_lock_seconds(challenge):
        raise SignInLockedError(
            f"The phone is locked after {MAX_FAILED_ATTEMPT_COUNT} wrong codes",
            retry_after_seconds=lock_seconds,
        )
