"""Registers each feature's routes and tasks."""

import pkgutil

from flask import Flask

import kalitka
from kalitka.accounts.routes import blueprint as accounts_blueprint
from kalitka.addresses.routes import blueprint as addresses_blueprint
from kalitka.auth.routes import blueprint as auth_blueprint
from kalitka.barrier.routes import blueprint as barrier_blueprint
from kalitka.calls.routes import blueprint as calls_blueprint
from kalitka.cameras.routes import blueprint as cameras_blueprint
from kalitka.clips.routes import blueprint as clips_blueprint
from kalitka.core.task_queue import celery
from kalitka.door_log.routes import blueprint as door_log_blueprint
from kalitka.faces.routes import blueprint as faces_blueprint
from kalitka.family.routes import blueprint as family_blueprint
from kalitka.guest_page.routes import blueprint as guest_page_blueprint
from kalitka.health.routes import blueprint as health_blueprint
from kalitka.households.routes import blueprint as households_blueprint
from kalitka.notifications.routes import blueprint as notifications_blueprint
from kalitka.passes.routes import blueprint as passes_blueprint
from kalitka.users.routes import blueprint as users_blueprint
from kalitka.vehicles.routes import blueprint as vehicles_blueprint
from kalitka.webhooks.routes import blueprint as webhooks_blueprint

BLUEPRINTS = (
    accounts_blueprint,
    addresses_blueprint,
    auth_blueprint,
    barrier_blueprint,
    calls_blueprint,
    cameras_blueprint,
    clips_blueprint,
    door_log_blueprint,
    faces_blueprint,
    family_blueprint,
    guest_page_blueprint,
    health_blueprint,
    households_blueprint,
    notifications_blueprint,
    passes_blueprint,
    users_blueprint,
    vehicles_blueprint,
    webhooks_blueprint,
)


def register_features(app: Flask) -> None:
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    modules = pkgutil.iter_modules(kalitka.__path__, prefix="kalitka.")
    celery.autodiscover_tasks([module.name for module in modules if module.ispkg], force=True)
