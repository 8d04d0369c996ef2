"""Points the production clients at the simulator and the fakes of the development stack."""

from pydantic import SecretStr

from dev import ports
from dev.environment import DATABASE_URL, REDIS_URL, STACK_DIRECTORY
from dev.simulator.settings import build_operator_settings
from kalitka.core.settings import OperatorId, S3Settings, Settings, SmsSettings

DEV_SETTINGS = Settings(
    database_url=DATABASE_URL,
    redis_url=REDIS_URL,
    public_url=ports.PUBLIC_SERVER_URL,
    secret_key=SecretStr("development-only-token-signing-key"),
    browser_origins=ports.PREVIEW_ORIGINS,
    chunk_cache_directory=STACK_DIRECTORY / "chunks",
    chunk_cache_max_bytes=512 * 1024**2,
    operator_a=build_operator_settings(OperatorId.OP_A),
    operator_b=build_operator_settings(OperatorId.OP_B),
    s3=S3Settings(
        endpoint_url=ports.S3_URL,
        bucket="kalitka",
        access_key_id="development",
        secret_access_key=SecretStr("development-only-s3-secret-access-key"),
    ),
    sms=SmsSettings(
        smtp_host=ports.LOOPBACK_HOST,
        smtp_port=ports.SMTP_PORT,
        smtp_use_tls=False,
        sender_address="kalitka@example.com",
        gateway_domain="sms.example.com",
    ),
)
