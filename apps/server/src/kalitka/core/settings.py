"""Configuration from the environment. A nested field is written `GROUP__FIELD`."""

from enum import StrEnum
from pathlib import Path
from typing import Annotated

from flask import current_app
from pydantic import (
    AfterValidator,
    BaseModel,
    Field,
    FilePath,
    SecretStr,
    ValidationInfo,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTER_COUNT = 10


def validate_secret_strength(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTER_COUNT:
        raise ValueError(f"must be a random value of at least {MIN_SECRET_LENGTH} characters")
    return secret


StrongSecret = Annotated[SecretStr, AfterValidator(validate_secret_strength)]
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


def get_settings() -> Settings:
    settings: Settings = current_app.config["SETTINGS"]
    return settings
