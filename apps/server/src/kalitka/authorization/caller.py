"""Authentication: who sent the request."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Literal
from uuid import UUID

from flask import Flask, current_app, g, request
from flask_jwt_extended import JWTManager, create_access_token, create_refresh_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import bindparam, select

from kalitka.auth.models import DeviceSession
from kalitka.core.database import db
from kalitka.core.errors import UnauthorizedError
from kalitka.core.public_views import public_views
from kalitka.core.rate_limits import limit_by_key

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
SESSION_ID_CLAIM = "sid"
# Each route counts separately, so a flood of thumbnail requests cannot block a door.
REQUEST_LIMIT_PER_SESSION = "1200/minute"
SELECT_SESSION_USER_ID = select(DeviceSession.user_id).filter_by(id=bindparam("session_id"))


@dataclass(frozen=True)
class Caller:
    user_id: UUID
    session_id: UUID


def configure_authentication(app: Flask) -> None:
    app.config["JWT_ACCESS_TOKEN_EXPIRES"] = ACCESS_TOKEN_LIFETIME
    # A refresh token lasts until its session is revoked, so a rarely opened app answers calls.
    app.config["JWT_REFRESH_TOKEN_EXPIRES"] = False
    JWTManager(app)
    app.before_request(_authenticate_request)


def issue_access_token(caller: Caller) -> str:
    claims = {SESSION_ID_CLAIM: str(caller.session_id)}
    token: str = create_access_token(str(caller.user_id), additional_claims=claims)
    return token


def issue_refresh_token(caller: Caller) -> str:
    claims = {SESSION_ID_CLAIM: str(caller.session_id)}
    token: str = create_refresh_token(str(caller.user_id), additional_claims=claims)
    return token


def authenticate_session(session_id: UUID) -> Caller:
    with limit_by_key(REQUEST_LIMIT_PER_SESSION, session_id):
        user_id = db.session.scalar(SELECT_SESSION_USER_ID, {"session_id": session_id})
    if user_id is None:
        raise UnauthorizedError(f"session_id={session_id} is revoked")
    return Caller(user_id=user_id, session_id=session_id)


def authenticate_token(token: str, token_type: Literal["access", "refresh"]) -> Caller:
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException, UnicodeEncodeError):
        raise UnauthorizedError(f"The {token_type} token is invalid or expired") from None
    if claims["type"] != token_type:
        raise UnauthorizedError(f"Expected token type={token_type}, got type={claims['type']}")
    return authenticate_session(UUID(claims[SESSION_ID_CLAIM]))


def _authenticate_request() -> None:
    # Flask itself answers unmatched routes and OPTIONS requests, without calling a view.
    if request.endpoint is None or request.method == "OPTIONS":
        return
    if current_app.view_functions[request.endpoint] in public_views:
        return
    if request.authorization is None or request.authorization.token is None:
        raise UnauthorizedError("The Authorization header has no bearer token")
    g.caller = authenticate_token(request.authorization.token, "access")


def get_caller() -> Caller:
    caller: Caller = g.caller
    return caller


def get_user_rate_limit_key() -> str:
    return str(get_caller().user_id)
