"""The settings and checks that only the production entry points need."""

import re
import sys
from collections.abc import Mapping
from typing import Annotated, NoReturn

from pydantic import (
    AfterValidator,
    SecretStr,
    ValidationError,
    ValidationInfo,
    field_validator,
    model_validator,
)

from kalitka.core.settings import (
    ApnsSettings,
    FcmSettings,
    OperatorSettings,
    Settings,
    validate_secret_strength,
)

WEBHOOK_SECRET_PATTERN = re.compile(
    r"whsec_(?P<key>([A-Za-z0-9+/]{4})*([A-Za-z0-9+/]{2}(==)?|[A-Za-z0-9+/]{3}=?)?)"
)
# gunicorn's APP_LOAD_ERROR. After status 1 it would restart the process for ever.
INVALID_SETTINGS_EXIT_STATUS = 4


def _validate_webhook_secret(secret: SecretStr) -> SecretStr:
    # The verifier skips characters outside base64, so any other text may decode to a short key.
    match = WEBHOOK_SECRET_PATTERN.fullmatch(secret.get_secret_value())
    if match is None:
        raise ValueError("must be whsec_ followed by at least 24 random bytes in base64")
    validate_secret_strength(SecretStr(match["key"]))
    return secret


WebhookSecret = Annotated[SecretStr, AfterValidator(_validate_webhook_secret)]


class ProductionOperatorSettings(OperatorSettings):
    webhook_secret: WebhookSecret


class ProductionSettings(Settings):
    operator_a: ProductionOperatorSettings
    operator_b: ProductionOperatorSettings
    apns: ApnsSettings
    fcm: FcmSettings
    worker_metrics_host: str = "127.0.0.1"
    worker_metrics_port: int | None = None

    @field_validator("operator_b")
    @classmethod
    def require_distinct_webhook_secrets(
        cls, operator_b: OperatorSettings, info: ValidationInfo
    ) -> OperatorSettings:
        # With a shared secret, one operator could sign events for the other's equipment.
        operator_a = info.data.get("operator_a")
        if operator_a and operator_a.webhook_secret == operator_b.webhook_secret:
            raise ValueError("WEBHOOK_SECRET must differ from OPERATOR_A__WEBHOOK_SECRET")
        return operator_b

    @model_validator(mode="before")
    @classmethod
    def add_missing_groups(cls, values: Mapping[str, object]) -> Mapping[str, object]:
        """An empty group is reported variable by variable, and an absent one only by its name."""
        group_names = ("operator_a", "operator_b", "s3", "sms", "apns", "fcm")
        return {**{name: {} for name in group_names}, **values}


def load_production_settings() -> ProductionSettings:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        messages_by_variable = {
            "__".join(map(str, detail["loc"])).upper(): detail["msg"] for detail in error.errors()
        }
        exit_with_invalid_settings(messages_by_variable)


def exit_with_invalid_settings(messages_by_variable: Mapping[str, str]) -> NoReturn:
    lines = [f"{variable}: {message}" for variable, message in messages_by_variable.items()]
    print("Invalid configuration:", *lines, sep="\n", file=sys.stderr)
    sys.exit(INVALID_SETTINGS_EXIT_STATUS)
