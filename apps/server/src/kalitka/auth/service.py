from sqlalchemy import select, update

from kalitka.auth import schemas
from kalitka.auth.challenges import consume_code
from kalitka.auth.models import DeviceSession
from kalitka.authorization.caller import (
    Caller,
    authenticate_token,
    issue_access_token,
    issue_refresh_token,
)
from kalitka.core.clock import get_current_time
from kalitka.core.database import commit_transaction, db
from kalitka.core.localization import Language
from kalitka.family.invitations import activate_invitations
from kalitka.realtime.events import Resource, announce_change
from kalitka.users.models import User


def sign_in(request: schemas.VerifySignInCodeRequest) -> schemas.SignInResult:
    consume_code(request.phone, request.code)
    user = _get_or_create_user(request.phone, request.language)
    activate_invitations(user)
    session = DeviceSession(
        user_id=user.id, device_name=request.device_name, platform=request.platform
    )
    db.session.add(session)
    announce_change(Resource.SESSIONS, [user.id])
    commit_transaction()
    caller = Caller(user_id=user.id, session_id=session.id)
    return schemas.SignInResult(
        access_token=issue_access_token(caller),
        refresh_token=issue_refresh_token(caller),
        user=user,
    )


def _get_or_create_user(phone: str, language: Language) -> User:
    user = db.session.scalar(select(User).where(User.phone == phone))
    if user is None:
        user = User(phone=phone, language=language)
        db.session.add(user)
        db.session.flush()
    return user


def refresh_access_token(refresh_token: str) -> str:
    caller = authenticate_token(refresh_token, "refresh")
    db.session.execute(
        update(DeviceSession)
        .where(DeviceSession.id == caller.session_id)
        .values(last_seen_at=get_current_time())
    )
    commit_transaction()
    return issue_access_token(caller)


def list_sessions(caller: Caller) -> list[schemas.DeviceSession]:
    is_current = (DeviceSession.id == caller.session_id).label("is_current")
    rows = db.session.execute(
        select(DeviceSession.__table__, is_current)
        .where(DeviceSession.user_id == caller.user_id)
        .order_by(is_current.desc(), DeviceSession.last_seen_at.desc())
    )
    return [schemas.DeviceSession.model_validate(row) for row in rows]
