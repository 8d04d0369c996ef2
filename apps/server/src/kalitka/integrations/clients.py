"""The application's clients of external services, created once for each process."""

from dataclasses import dataclass

from flask import Flask, current_app

from kalitka.core.settings import OperatorId, Settings
from kalitka.integrations.mediamtx import MediaMtxClient
from kalitka.integrations.object_storage import ObjectStorage
from kalitka.integrations.operator.client import OperatorClient
from kalitka.integrations.push.sender import PushSender


@dataclass(frozen=True)
class Clients:
    operator_clients: dict[OperatorId, OperatorClient]
    mediamtx_clients: dict[OperatorId, MediaMtxClient]
    object_storage: ObjectStorage
    push_sender: PushSender


def configure_clients(app: Flask, settings: Settings, push_sender: PushSender) -> None:
    operator_settings = {operator: settings.get_operator(operator) for operator in OperatorId}
    app.extensions["clients"] = Clients(
        operator_clients={key: OperatorClient(value) for key, value in operator_settings.items()},
        mediamtx_clients={key: MediaMtxClient(value) for key, value in operator_settings.items()},
        object_storage=ObjectStorage(settings.s3),
        push_sender=push_sender,
    )


def get_clients() -> Clients:
    clients: Clients = current_app.extensions["clients"]
    return clients


def get_operator_client(operator: OperatorId) -> OperatorClient:
    return get_clients().operator_clients[operator]


def get_mediamtx_client(operator: OperatorId) -> MediaMtxClient:
    return get_clients().mediamtx_clients[operator]


def get_object_storage() -> ObjectStorage:
    return get_clients().object_storage


def get_push_sender() -> PushSender:
    return get_clients().push_sender
