from baytain.http.authentication import get_current_user
from baytain.http.staff import create_staff_blueprint
from baytain.operations import verification_decisions, verification_queue
from baytain.schemas.common import IdPath, PageQuery
from baytain.schemas.staff_verifications import (
    DecisionRequest,
    NextReviewResponse,
    RejectionRequest,
    VerificationQueuePage,
    VerificationReview,
)

blueprint = create_staff_blueprint("staff_verifications")


@blueprint.get("/staff/verifications", responses={200: VerificationQueuePage})
def list_pending_submissions(query: PageQuery) -> VerificationQueuePage:
    return verification_queue.list_pending_submissions(get_current_user(), query)


@blueprint.get("/staff/verifications/<id>", responses={200: VerificationReview})
def open_review(path: IdPath) -> VerificationReview:
    return verification_queue.open_review(get_current_user(), path.id)


@blueprint.post("/staff/verifications/next", responses={200: NextReviewResponse})
def open_next_review() -> NextReviewResponse:
    return verification_queue.open_next_review(get_current_user())


@blueprint.post("/staff/verifications/<id>/approve", responses={200: NextReviewResponse})
def approve_submission(path: IdPath, body: DecisionRequest) -> NextReviewResponse:
    reviewer = get_current_user()
    verification_decisions.approve_submission(reviewer, path.id, body)
    return verification_queue.open_next_review(reviewer)


@blueprint.post("/staff/verifications/<id>/reject", responses={200: NextReviewResponse})
def reject_submission(path: IdPath, body: RejectionRequest) -> NextReviewResponse:
    reviewer = get_current_user()
    verification_decisions.reject_submission(reviewer, path.id, body)
    return verification_queue.open_next_review(reviewer)
