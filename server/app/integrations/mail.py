from typing import Protocol

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from pydantic import NameEmail

from app.core.settings import Settings

IMPLICIT_TLS_PORT = 465


class Mailer(Protocol):
    async def send_mail(self, recipient: str, subject: str, body: str) -> None: ...


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        uses_implicit_tls = settings.smtp_port == IMPLICIT_TLS_PORT
        self._client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.smtp_host,
                MAIL_PORT=settings.smtp_port,
                MAIL_SSL_TLS=uses_implicit_tls,
                MAIL_STARTTLS=settings.smtp_starttls and not uses_implicit_tls,
                USE_CREDENTIALS=bool(settings.smtp_username),
                MAIL_USERNAME=settings.smtp_username,
                MAIL_PASSWORD=settings.smtp_password,
                MAIL_FROM=settings.mail_from,
                MAIL_FROM_NAME="Jumpbag",
            )
        )

    async def send_mail(self, recipient: str, subject: str, body: str) -> None:
        message = MessageSchema(
            recipients=[NameEmail("", recipient)],
            subject=subject,
            body=body,
            subtype=MessageType.plain,
        )
        await self._client.send_message(message)
