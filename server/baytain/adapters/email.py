import smtplib
import ssl
from dataclasses import dataclass, field
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from enum import StrEnum, auto
from typing import Protocol

from baytain.adapters.delivery import DELIVERY_TIMEOUT_SECONDS, DeliveryError


class EmailSender(Protocol):
    def send_email(self, recipient: str, subject: str, text: str) -> None:
        """Send a plain-text message, or raise DeliveryError."""


class SmtpSecurity(StrEnum):
    STARTTLS = auto()
    TLS = auto()
    NONE = auto()


@dataclass(frozen=True, kw_only=True)
class SmtpEmailSender:
    host: str
    port: int
    security: SmtpSecurity
    sender_address: str
    username: str = ""
    password: str = field(default="", repr=False)

    def send_email(self, recipient: str, subject: str, text: str) -> None:
        message = self._build_message(recipient, subject, text)
        try:
            with self._open_connection() as connection:
                if self.security is SmtpSecurity.STARTTLS:
                    connection.starttls(context=ssl.create_default_context())
                if self.username:
                    connection.login(self.username, self.password)
                # The To header decodes RFC 2047 encoded words, so it can differ from recipient.
                connection.send_message(message, to_addrs=[recipient])
        # SMTPException and SSLError are subclasses of OSError.
        except OSError as error:
            raise DeliveryError(
                f"SMTP delivery through {self.host}:{self.port} failed: {type(error).__name__}"
            ) from error

    def _open_connection(self) -> smtplib.SMTP:
        if self.security is SmtpSecurity.TLS:
            # smtplib's own default context does not verify the certificate.
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(
                self.host, self.port, timeout=DELIVERY_TIMEOUT_SECONDS, context=context
            )
        return smtplib.SMTP(self.host, self.port, timeout=DELIVERY_TIMEOUT_SECONDS)

    def _build_message(self, recipient: str, subject: str, text: str) -> EmailMessage:
        message = EmailMessage()
        message["From"] = formataddr(("Baytain", self.sender_address))
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self.sender_address.rpartition("@")[2])
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(text, cte="quoted-printable")
        return message
