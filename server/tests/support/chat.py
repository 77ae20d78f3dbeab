from uuid import uuid4

from sqlalchemy import select

from baytain.database import db
from baytain.models.chat import Message


def build_send_payload(conversation, **overrides):
    return {
        "interestId": str(conversation.interest_id),
        "clientId": uuid4().hex,
        "body": "Assalamu alaikum",
        **overrides,
    }


def send_message(socket, conversation, **overrides):
    return socket.emit_event("message:send", build_send_payload(conversation, **overrides))


def list_stored_messages():
    return list(db.session.scalars(select(Message).order_by(Message.sequence_number)))


def list_message_kinds():
    return [message.kind for message in list_stored_messages()]
