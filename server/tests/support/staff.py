from datetime import timedelta

from sqlalchemy import delete, select

from baytain.clock import get_current_time
from baytain.database import db
from baytain.models.accounts import User
from baytain.models.audit import AuditRecord
from baytain.models.profiles import Profile
from baytain.models.verification import VerificationStatus
from dev.factories.members import create_candidate
from dev.factories.photos import create_submission


def create_waiting_submission(hours=0):
    profile = create_candidate(verification=VerificationStatus.PENDING)
    return create_submission(profile, submitted_at=get_current_time() - timedelta(hours=hours))


def prepare_decision(test_client, staff, submission, decision, **body):
    """Prepare "approve" or "reject" with the identity that the profile has now."""
    profile = db.session.get_one(Profile, submission.profile_id)
    body["identity"] = {
        "displayName": profile.display_name,
        "dob": profile.dob.isoformat(),
        "gender": profile.gender,
    }
    if decision == "reject":
        body.setdefault("reason", "face_mismatch")
    path = f"/staff/verifications/{submission.id}/{decision}"
    return test_client.prepare_request("POST", path, staff, json=body)


def list_audit_records():
    return list(db.session.scalars(select(AuditRecord).order_by(AuditRecord.sequence_number)))


def list_audit_actions():
    return [record.action for record in list_audit_records()]


def delete_user_row(profile):
    db.session.execute(delete(User).filter_by(id=profile.user_id))
