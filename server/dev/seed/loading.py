from sqlalchemy import select

from baytain.database import commit_transaction, db
from baytain.models.accounts import User
from dev.factories.members import create_staff
from dev.seed.guardians import seed_guardian
from dev.seed.interests import seed_interest
from dev.seed.members import seed_members
from dev.seed.records import read_activity_records
from dev.seed.safety import seed_block, seed_photo_request, seed_report
from dev.seed.shortlists import seed_shortlist_entry

STAFF_EMAIL = "staff@example.com"

TEST_LOGINS = {
    "maryam@example.com": "candidate with chats, interests and a guardian",
    "yusuf@example.com": "candidate with chats and interests",
    "pending@example.com": "candidate whose verification is pending",
    "rejected@example.com": "candidate whose verification was rejected",
    "premium@example.com": "candidate with Premium",
    "guardian@example.com": "guardian of Maryam and Omar",
    STAFF_EMAIL: "staff, with submissions and reports to review",
}


def seed_database_if_empty() -> None:
    """Load the seed in one transaction, unless the database has a user."""
    if db.session.scalar(select(User.id).limit(1)):
        return

    reviewer = create_staff()
    reviewer.phone_or_email = STAFF_EMAIL
    profiles = seed_members(reviewer)

    records = read_activity_records()
    guardian = seed_guardian(records.guardian, profiles)
    for interest in records.interests:
        seed_interest(interest, profiles, guardian)
    for shortlist_entry in records.shortlist_entries:
        seed_shortlist_entry(shortlist_entry, profiles, guardian)
    for photo_request in records.photo_requests:
        seed_photo_request(photo_request, profiles)
    for report in records.reports:
        seed_report(report, profiles)
    for block in records.blocks:
        seed_block(block, profiles)
    commit_transaction()
