"""A member's report about another member."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from baytain.database import db
from baytain.models.chat import Conversation, Message, MessageKind
from baytain.models.reports import Report, ReportedMessage
from baytain.operations.locks import lock_pair
from baytain.policies.actors import Actor
from baytain.policies.chat_access import can_read_chats
from baytain.policies.safety_access import require_ever_visible_target
from baytain.schemas.reports import SubmitReportRequest

MAX_ATTACHED_MESSAGE_COUNT = 50


def submit_report(actor: Actor, request: SubmitReportRequest) -> None:
    """Create an open report, unless request.client_id already created one.

    A chat that actor may not read is omitted without an error, so the report is never lost.
    """
    pair = lock_pair(actor, request.target_profile_id)
    require_ever_visible_target(pair)
    report_id = db.session.scalar(
        insert(Report)
        .values(
            reporter_user_id=actor.user.id,
            target_profile_id=pair.target.id,
            client_id=request.client_id,
            reason=request.reason,
            text=request.text,
        )
        .on_conflict_do_nothing(index_elements=[Report.reporter_user_id, Report.client_id])
        .returning(Report.id)
    )
    if report_id is None:
        return

    if (
        pair.interest is not None
        and pair.interest.id == request.interest_id
        and can_read_chats(actor)
    ):
        _attach_latest_messages(report_id, pair.interest.id)


def _attach_latest_messages(report_id: UUID, interest_id: UUID) -> None:
    message_ids = db.session.scalars(
        select(Message.id)
        .join(Conversation)
        .where(Conversation.interest_id == interest_id, Message.kind == MessageKind.TEXT)
        .order_by(Message.sequence_number.desc())
        .limit(MAX_ATTACHED_MESSAGE_COUNT)
    )
    db.session.add_all(
        [ReportedMessage(report_id=report_id, message_id=message_id) for message_id in message_ids]
    )
