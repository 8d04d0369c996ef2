"""Signed media URLs, for players and image loaders that send no Authorization header.

A token names one session and one resource. It grants nothing by itself: the route checks the
user's current access on every request. It has no timestamp, because caches key on the URL, and it
is in the path, so that relative playlist URLs inherit it.
"""

import hashlib
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from itsdangerous import BadSignature, Signer

from kalitka.authorization.caller import Caller, authenticate_session
from kalitka.core.errors import NotFoundError
from kalitka.core.settings import get_settings


class MediaResource(StrEnum):
    CALLS = "calls"
    CAMERAS = "cameras"
    EVENTS = "events"
    EXPORTS = "exports"
    FACES = "faces"


@dataclass(frozen=True)
class MediaRequest:
    caller: Caller
    resource_id: UUID


def _create_signer(resource_type: MediaResource) -> Signer:
    secret_key = get_settings().secret_key.get_secret_value()
    return Signer(secret_key, salt=f"media/{resource_type}", digest_method=hashlib.sha256)


def build_media_url(
    resource_type: MediaResource, resource_id: UUID, session_id: UUID, file_path: str
) -> str:
    """Return `<public_url>/media/<resource_type>/<token>/<file_path>`."""
    token = _create_signer(resource_type).sign(f"{session_id.hex}.{resource_id.hex}").decode()
    return f"{get_settings().public_url}/media/{resource_type}/{token}/{file_path}"


def authenticate_media_token(resource_type: MediaResource, token: str) -> MediaRequest:
    try:
        session_id, resource_id = _create_signer(resource_type).unsign(token).decode().split(".")
    except BadSignature:
        raise NotFoundError("The media token has an invalid signature") from None
    return MediaRequest(authenticate_session(UUID(session_id)), UUID(resource_id))
