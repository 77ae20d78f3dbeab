from flask import Response

from baytain.http.authentication import allow_anonymous, get_actor
from baytain.http.blueprint import create_blueprint
from baytain.http.private_files import IMAGE_RESPONSE, send_private_image
from baytain.http.uploads import allow_uploads, convert_upload
from baytain.operations import photos
from baytain.schemas.common import ActorQuery, IdPath, TokenPath
from baytain.schemas.own_profile import OwnProfile
from baytain.schemas.photos import PhotoFileQuery, PhotoUploadForm, PhotoUploadQuery
from baytain.serializers.own_profile import serialize_own_profile
from baytain.signed_urls import verify_url_token

FULL_MAX_DIMENSION = 1600
CARD_MAX_DIMENSION = 960

blueprint = create_blueprint("photos")
allow_uploads(blueprint, file_count=1)


@blueprint.post("/photos", responses={200: OwnProfile})
def upload_photo(query: PhotoUploadQuery, form: PhotoUploadForm) -> OwnProfile:
    actor = get_actor(query)
    full_image, card_image = convert_upload(form.photo, [FULL_MAX_DIMENSION, CARD_MAX_DIMENSION])
    photos.add_photo(actor, full_image, card_image, query.client_id)
    return serialize_own_profile(actor)


@blueprint.delete("/photos/<id>", responses={200: OwnProfile})
def remove_photo(path: IdPath, query: ActorQuery) -> OwnProfile:
    actor = get_actor(query)
    photos.remove_photo(actor, path.id)
    return serialize_own_profile(actor)


@blueprint.post("/photos/<id>/main", responses={200: OwnProfile})
def set_main_photo(path: IdPath, query: ActorQuery) -> OwnProfile:
    actor = get_actor(query)
    photos.set_main_photo(actor, path.id)
    return serialize_own_profile(actor)


@blueprint.get("/files/photos/<token>", responses={200: IMAGE_RESPONSE})
@allow_anonymous
def get_photo_file(path: TokenPath, query: PhotoFileQuery) -> Response:
    photo = photos.get_viewable_photo(verify_url_token("photos", path.token))
    return send_private_image(photo.card_storage_key if query.size == "card" else photo.storage_key)
