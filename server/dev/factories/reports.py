from collections.abc import Iterable
from uuid import UUID, uuid4

from baytain.models.profiles import Profile
from baytain.models.reports import Report, ReportedMessage, ReportReason
from dev.factories.rows import insert_row


def create_report(
    reporter: Profile, target: Profile, message_ids: Iterable[UUID] = (), **overrides: object
) -> Report:
    """Create an open report that attaches message_ids."""
    defaults = {
        "reporter_user_id": reporter.user_id,
        "client_id": uuid4().hex,
        "reason": ReportReason.ABUSIVE,
        "text": "He asked me for money.",
    }
    report = insert_row(Report(target_profile_id=target.id, **defaults | overrides))
    for message_id in message_ids:
        insert_row(ReportedMessage(report_id=report.id, message_id=message_id))
    return report
