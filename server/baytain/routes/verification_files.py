from flask import Response

from baytain.http.authentication import allow_anonymous
from baytain.http.blueprint import create_blueprint
from baytain.http.private_files import IMAGE_RESPONSE, send_private_image
from baytain.operations.verification_queue import open_submission_file
from baytain.schemas.common import TokenPath
from baytain.signed_urls import verify_url_token

blueprint = create_blueprint("verification_files")


@blueprint.get("/files/id-images/<token>", responses={200: IMAGE_RESPONSE})
@allow_anonymous
def get_id_image_file(path: TokenPath) -> Response:
    claims = verify_url_token("id-images", path.token)
    return send_private_image(open_submission_file(claims, is_selfie=False))


@blueprint.get("/files/selfies/<token>", responses={200: IMAGE_RESPONSE})
@allow_anonymous
def get_selfie_file(path: TokenPath) -> Response:
    claims = verify_url_token("selfies", path.token)
    return send_private_image(open_submission_file(claims, is_selfie=True))
