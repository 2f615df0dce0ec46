from pydantic import Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_SECRET_CHARACTERS = 10
PLACEHOLDER_WORDS = ("change", "example", "placeholder", "replace", "secret", "password")


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=10, ge=2)
    secret_key: SecretStr
    redis_url: str = Field(default="redis://localhost:6379/0", repr=False)

    model_base_url: str | None = None
    model_api_key: SecretStr = SecretStr("")
    model_name: str | None = None

    s3_endpoint_url: str = "http://localhost:9000"
    s3_region: str = "us-east-1"
    s3_bucket: str = "jumpbag"
    s3_access_key_id: str = ""
    s3_secret_access_key: SecretStr = SecretStr("")

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_starttls: bool = True
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: str = "no-reply@jumpbag.example"

    @field_validator("secret_key")
    @classmethod
    def reject_placeholder_secret(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_DISTINCT_SECRET_CHARACTERS
            or any(word in value.lower() for word in PLACEHOLDER_WORDS)
        ):
            raise ValueError(
                f"SECRET_KEY must be at least {MIN_SECRET_LENGTH} random characters, "
                "not a placeholder; generate it with `openssl rand -hex 32`"
            )
        return secret_key

    @model_validator(mode="after")
    def require_complete_model_settings(self) -> "Settings":
        if (self.model_base_url is None) != (self.model_name is None):
            raise ValueError("MODEL_BASE_URL and MODEL_NAME must be set together")
        return self
