"""Configuration from the environment. A nested field is written `GROUP__FIELD`."""

import re
import sys
from collections.abc import Mapping
from enum import StrEnum
from pathlib import Path
from typing import Annotated, NoReturn

from flask import current_app
from pydantic import (
    AfterValidator,
    BaseModel,
    Field,
    FilePath,
    SecretStr,
    ValidationError,
    ValidationInfo,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTER_COUNT = 10
WEBHOOK_SECRET_PATTERN = re.compile(
    r"whsec_(?P<key>([A-Za-z0-9+/]{4})*([A-Za-z0-9+/]{2}(==)?|[A-Za-z0-9+/]{3}=?)?)"
)
# gunicorn's APP_LOAD_ERROR. After status 1 it would restart the process for ever.
INVALID_SETTINGS_EXIT_STATUS = 4


def validate_secret_strength(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTER_COUNT:
        raise ValueError(f"must be a random value of at least {MIN_SECRET_LENGTH} characters")
    return secret


def validate_webhook_secret(secret: SecretStr) -> SecretStr:
    # The verifier skips characters outside base64, so any other text may decode to a short key.
    match = WEBHOOK_SECRET_PATTERN.fullmatch(secret.get_secret_value())
    if match is None:
        raise ValueError("must be whsec_ followed by at least 24 random bytes in base64")
    validate_secret_strength(SecretStr(match["key"]))
    return secret


StrongSecret = Annotated[SecretStr, AfterValidator(validate_secret_strength)]
WebhookSecret = Annotated[SecretStr, AfterValidator(validate_webhook_secret)]
BaseUrl = Annotated[str, Field(pattern=r"^https?://"), AfterValidator(lambda url: url.rstrip("/"))]


class OperatorId(StrEnum):
    OP_A = "opA"
    OP_B = "opB"


class OperatorSettings(BaseModel):
    api_url: BaseUrl
    api_token: StrongSecret
    webhook_secret: StrongSecret
    hls_url: BaseUrl
    playback_url: BaseUrl
    mediamtx_username: str
    mediamtx_password: StrongSecret
    hls_secret: StrongSecret


class S3Settings(BaseModel):
    endpoint_url: BaseUrl
    region: str = "us-east-1"
    bucket: str
    access_key_id: str
    secret_access_key: StrongSecret


class SmsSettings(BaseModel):
    smtp_host: str
    smtp_port: int = 587
    smtp_use_tls: bool = True
    smtp_username: str | None = None
    smtp_password: SecretStr = Field(default=SecretStr(""), validate_default=True)
    sender_address: str
    gateway_domain: str

    @field_validator("smtp_password")
    @classmethod
    def require_password_with_username(cls, password: SecretStr, info: ValidationInfo) -> SecretStr:
        if info.data.get("smtp_username") and not password:
            raise ValueError("is required when SMS__SMTP_USERNAME is set")
        return password


class ApnsSettings(BaseModel):
    url: BaseUrl = "https://api.push.apple.com"
    team_id: str
    key_id: str
    private_key_file: FilePath
    bundle_id: str


class FcmSettings(BaseModel):
    url: BaseUrl = "https://fcm.googleapis.com"
    service_account_file: FilePath


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_nested_delimiter="__", env_ignore_empty=True, hide_input_in_errors=True
    )

    database_url: str
    database_pool_size: int = 10
    redis_url: str
    public_url: BaseUrl
    secret_key: StrongSecret
    trusted_proxy_count: int = 0
    browser_origins: list[str] = []
    chunk_cache_directory: Path = Path("/var/cache/kalitka/chunks")
    chunk_cache_max_bytes: int = 10 * 1024**3
    operator_a: OperatorSettings
    operator_b: OperatorSettings
    s3: S3Settings
    sms: SmsSettings

    def get_operator(self, operator: OperatorId) -> OperatorSettings:
        return self.operator_a if operator is OperatorId.OP_A else self.operator_b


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
        problems = {
            "__".join(map(str, problem["loc"])).upper(): problem["msg"]
            for problem in error.errors()
        }
        exit_with_invalid_settings(problems)


def exit_with_invalid_settings(problem_by_variable: Mapping[str, str]) -> NoReturn:
    lines = [f"{variable}: {problem}" for variable, problem in problem_by_variable.items()]
    print("\n".join(["Invalid configuration:", *lines]), file=sys.stderr)
    sys.exit(INVALID_SETTINGS_EXIT_STATUS)


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
