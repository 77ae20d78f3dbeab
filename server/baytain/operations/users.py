"""Accounts by their normalized phone number or e-mail address."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from baytain.database import db
from baytain.models.accounts import User


def find_user(identifier: str) -> User | None:
    return db.session.scalar(select(User).filter_by(phone_or_email=identifier))


def lock_or_create_user(identifier: str) -> User:
    # Unlike DO NOTHING, DO UPDATE locks and returns an existing row.
    statement = (
        insert(User)
        .values(phone_or_email=identifier)
        .on_conflict_do_update(
            index_elements=[User.phone_or_email],
            index_where=User.phone_or_email.is_not(None),
            set_={"phone_or_email": identifier},
        )
        .returning(User)
    )
    return db.session.scalars(statement).one()
