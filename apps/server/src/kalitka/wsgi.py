"""Production entry point of the web processes and of `flask db upgrade`."""

import structlog

from kalitka.app import create_app
from kalitka.core.log_output import configure_log_output
from kalitka.core.production_settings import load_production_settings
from kalitka.integrations.push.platform_sender import create_push_sender

configure_log_output(structlog.processors.JSONRenderer())
settings = load_production_settings()
app = create_app(settings, create_push_sender(settings))
