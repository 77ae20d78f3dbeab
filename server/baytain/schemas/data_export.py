from datetime import datetime

from baytain.schemas.common import Schema
from baytain.schemas.me import Account


class ExportLink(Schema):
    url: str


class ExportedAccount(Account):
    consent_version: str | None
    consented_at: datetime | None
