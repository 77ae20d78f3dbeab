from collections.abc import Mapping
from dataclasses import dataclass

from baytain.adapters.email import EmailSender
from baytain.adapters.file_storage import FileStorage
from baytain.adapters.push import PushSender
from baytain.adapters.receipts import ReceiptVerifier
from baytain.adapters.sms import SmsSender
from baytain.models.purchases import Store


@dataclass
class Adapters:
    """The external systems that an entry point passes to create_app.

    The API reports a capability as unavailable when its adapter is absent.
    """

    email_sender: EmailSender
    file_storage: FileStorage
    sms_sender: SmsSender | None
    push_sender: PushSender | None
    receipt_verifiers: Mapping[Store, ReceiptVerifier]
