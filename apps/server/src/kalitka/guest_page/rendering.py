"""Builds the HTML responses. Each is one self-contained document that loads nothing else."""

import secrets
from http import HTTPStatus
from uuid import uuid4

from flask import Response, render_template, request

from kalitka.core.clock import get_seconds_until
from kalitka.core.localization import Language
from kalitka.doors.models import DoorOpening
from kalitka.guest_page.dates import format_date, format_utc_offset
from kalitka.guest_page.service import PassDetails
from kalitka.guest_page.texts import TEXTS

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'nonce-{nonce}'; script-src 'nonce-{nonce}'; img-src data:; "
    "form-action 'self'; frame-ancestors 'none'; base-uri 'none'"
)


def render_pass(details: PassDetails, opening: DoorOpening | None) -> Response:
    response = _render_page(
        "pass.html",
        HTTPStatus.OK,
        details=details,
        opening=opening,
        form_key=uuid4(),
        format_date=format_date,
        utc_offset=format_utc_offset(details.valid_to),
    )
    # A page that stays open reloads itself when the pass starts or ends.
    next_change_at = details.valid_to if details.has_started else details.valid_from
    response.headers["Refresh"] = (
        f"{get_seconds_until(next_change_at)}; url=?lang={negotiate_language()}"
    )
    return response


def render_notice(notice: str, status: int) -> Response:
    """`notice` is the prefix of a `_title` and a `_hint` text."""
    return _render_page("notice.html", status, notice=notice)


def negotiate_language() -> Language:
    # Werkzeug's `best_match` prefers an exact tag, so it would answer `ru-RU,en;q=0.5` in English.
    tags = [request.args.get("lang", ""), *request.accept_languages.values()]
    codes = [tag.partition("-")[0].lower() for tag in tags]
    return next((Language(code) for code in codes if code in TEXTS), Language.RU)


def _render_page(template_name: str, status: int, **context: object) -> Response:
    language = negotiate_language()
    nonce = secrets.token_urlsafe()
    html = render_template(
        f"guest_page/{template_name}",
        language=language,
        texts=TEXTS[language],
        nonce=nonce,
        **context,
    )
    headers = {
        "Content-Security-Policy": CONTENT_SECURITY_POLICY.format(nonce=nonce),
        "Referrer-Policy": "no-referrer",
        "X-Robots-Tag": "noindex, nofollow",
    }
    return Response(html, status, headers)
