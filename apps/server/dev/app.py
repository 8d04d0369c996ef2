"""The production application with development settings, a push fake and browser access."""

import logging
import os

import structlog
from flask import Flask
from flask_cors import CORS

from dev.fake_push_sender import FakePushSender
from dev.settings import DEV_SETTINGS
from kalitka.app import create_app
from kalitka.core.log_output import configure_log_output
from kalitka.core.openapi import api
from kalitka.core.public_views import allow_anonymous

PREFLIGHT_CACHE_SECONDS = 600
# INFO adds one line per request.
LOG_LEVEL = logging.getLevelNamesMapping()[os.environ.get("KALITKA_LOG_LEVEL", "WARNING").upper()]


def create_dev_app() -> Flask:
    configure_log_output(structlog.dev.ConsoleRenderer(colors=False), LOG_LEVEL)
    logging.getLogger("dev").setLevel(logging.INFO)
    app = create_app(DEV_SETTINGS, FakePushSender())
    CORS(app, origins=DEV_SETTINGS.browser_origins, max_age=PREFLIGHT_CACHE_SECONDS)
    _register_api_reference(app)
    return app


def _register_api_reference(app: Flask) -> None:
    """Serve /apidoc/. Production omits these pages, because they load third-party scripts."""
    application_endpoints = set(app.view_functions)
    api.register(app)
    for endpoint in app.view_functions.keys() - application_endpoints:
        allow_anonymous(app.view_functions[endpoint])
