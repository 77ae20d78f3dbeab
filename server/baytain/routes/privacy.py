from baytain.http.authentication import get_candidate_actor
from baytain.http.blueprint import create_blueprint
from baytain.operations import privacy
from baytain.schemas.privacy import PrivacySettings, UpdatePrivacyRequest

blueprint = create_blueprint("privacy")


@blueprint.patch("/privacy", responses={200: PrivacySettings})
def update_privacy(body: UpdatePrivacyRequest) -> PrivacySettings:
    return PrivacySettings.model_validate(privacy.update_privacy(get_candidate_actor(), body))
