"""Settings, read from environment variables of the same names."""

from typing import Any

from pydantic import Field, NonNegativeInt, PositiveFloat, PositiveInt
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

from hen_record import limits


class Settings(BaseSettings):
    model_config = SettingsConfigDict(case_sensitive=True, hide_input_in_errors=True)

    DATABASE_URL: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    JWT_SECRET_KEY: str = Field(min_length=32, repr=False)

    MAIL_SERVER: str = Field(min_length=1)
    MAIL_DEFAULT_SENDER: str = Field(min_length=1)
    MAIL_PORT: PositiveInt = 587
    MAIL_USE_TLS: bool = True
    MAIL_USE_SSL: bool = False
    MAIL_USERNAME: str = ""
    MAIL_PASSWORD: str = Field(default="", repr=False)
    MAIL_TIMEOUT_SECONDS: PositiveFloat = 10

    CODE_EMAIL_INTERVAL_SECONDS: NonNegativeInt = 60
    CODE_EMAILS_PER_CLIENT_PER_HOUR: PositiveInt = 20
    TRUSTED_PROXY_COUNT: NonNegativeInt = 0

    def build_flask_config(self) -> dict[str, Any]:
        return {
            **self.model_dump(),
            "SQLALCHEMY_DATABASE_URI": make_url(self.DATABASE_URL).set(
                drivername="postgresql+psycopg"
            ),
            "SQLALCHEMY_ENGINE_OPTIONS": {
                "connect_args": {"connect_timeout": 5},
                "hide_parameters": True,
                "max_overflow": 0,
                "pool_pre_ping": True,
                "pool_size": limits.ACTIVE_REQUESTS_PER_PROCESS + limits.EMAIL_REQUESTS_PER_PROCESS,
                "pool_timeout": 10,
            },
            "JWT_ACCESS_TOKEN_EXPIRES": limits.TOKEN_LIFETIME,
            # Seconds of clock skew between the instance that issued a token and this one.
            "JWT_DECODE_LEEWAY": 60,
        }
