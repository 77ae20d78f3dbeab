from sqlalchemy import select

from baytain.database import db
from baytain.models.guardians import GuardianLink


def get_link_path(candidate, guardian):
    statement = select(GuardianLink.id).filter_by(
        candidate_id=candidate.id, guardian_id=guardian.id
    )
    return f"/guardian-links/{db.session.scalars(statement).one()}"
