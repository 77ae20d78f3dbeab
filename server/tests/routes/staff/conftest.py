import pytest

from baytain.models.verification import VerificationStatus
from dev.factories.members import create_candidate, create_staff
from dev.factories.photos import create_submission
from dev.factories.reports import create_report
from tests.support.clients import call_server
from tests.support.staff import prepare_decision


@pytest.fixture
def staff():
    return create_staff()


@pytest.fixture
def pending_candidate():
    return create_candidate(verification=VerificationStatus.PENDING)


@pytest.fixture
def submission(pending_candidate):
    return create_submission(pending_candidate)


@pytest.fixture
def report(female_candidate, male_candidate):
    return create_report(female_candidate, male_candidate)


@pytest.fixture
def send_decision(test_client, staff, submission):
    return lambda decision, reviewer=staff, **body: call_server(
        prepare_decision(test_client, reviewer, submission, decision, **body)
    )


@pytest.fixture
def open_review(test_client, staff):
    return lambda submission, reviewer=staff: test_client.get(
        f"/staff/verifications/{submission.id}", reviewer
    )
