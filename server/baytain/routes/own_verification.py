from baytain.http.authentication import get_candidate_actor
from baytain.http.blueprint import create_blueprint
from baytain.http.uploads import allow_uploads, convert_upload
from baytain.operations import own_verification
from baytain.schemas.own_verification import OwnVerification, VerificationForm
from baytain.serializers.own_verification import serialize_own_verification

# Large enough for a reviewer to read the small print of a document.
MAX_IMAGE_DIMENSION = 2048

blueprint = create_blueprint("own_verification")
allow_uploads(blueprint, file_count=2)


@blueprint.get("/verification", responses={200: OwnVerification})
def get_verification() -> OwnVerification:
    return serialize_own_verification(get_candidate_actor().profile)


@blueprint.post("/verification", responses={200: OwnVerification})
def submit_verification(form: VerificationForm) -> OwnVerification:
    actor = get_candidate_actor()
    [id_image] = convert_upload(form.id_image, [MAX_IMAGE_DIMENSION])
    [selfie] = convert_upload(form.selfie, [MAX_IMAGE_DIMENSION])
    own_verification.submit_verification(actor, id_image, selfie)
    return serialize_own_verification(actor.profile)
