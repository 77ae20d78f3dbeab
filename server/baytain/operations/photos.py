"""A profile's photos have the orders 0 to n - 1, and change only under the profile's lock."""

from uuid import UUID

from sqlalchemy import select

from baytain.database import db
from baytain.errors.common import NotFoundError
from baytain.errors.photos import LastPhotoError, PhotoLimitError
from baytain.models.accounts import User
from baytain.models.guardians import GuardianAction
from baytain.models.photos import MAX_PHOTO_COUNT, Photo
from baytain.models.profiles import Profile
from baytain.models.verification import VerificationStatus
from baytain.operations.locks import lock_own_profile
from baytain.operations.profile_edits import record_profile_edit
from baytain.operations.stored_files import delete_files_after_commit, store_files
from baytain.policies.actors import Actor
from baytain.policies.photo_files import can_fetch_photo_file
from baytain.signed_urls import UrlClaims

STATUSES_REQUIRING_PHOTO = {VerificationStatus.PENDING, VerificationStatus.VERIFIED}


def add_photo(actor: Actor, full_image: bytes, card_image: bytes, client_id: str | None) -> None:
    """Append a photo to actor.profile, unless client_id has already added one."""
    photos = list_photos(lock_own_profile(actor).id)
    if client_id is not None and any(photo.client_id == client_id for photo in photos):
        return
    if len(photos) >= MAX_PHOTO_COUNT:
        raise PhotoLimitError(limit=MAX_PHOTO_COUNT)
    storage_key, card_storage_key = store_files([full_image, card_image])
    db.session.add(
        Photo(
            profile_id=actor.profile.id,
            storage_key=storage_key,
            card_storage_key=card_storage_key,
            client_id=client_id,
            order=len(photos),
        )
    )
    record_profile_edit(actor, GuardianAction.PHOTO_ADDED)


def remove_photo(actor: Actor, photo_id: UUID) -> None:
    profile = lock_own_profile(actor)
    photos = list_photos(profile.id)
    photo = _find_photo(photos, photo_id)
    if len(photos) == 1 and profile.verification in STATUSES_REQUIRING_PHOTO:
        raise LastPhotoError
    delete_photo_with_files(photo)
    record_profile_edit(actor, GuardianAction.PHOTO_REMOVED)


def set_main_photo(actor: Actor, photo_id: UUID) -> None:
    photos = list_photos(lock_own_profile(actor).id)
    main_photo = _find_photo(photos, photo_id)
    if main_photo.order != 0:
        _assign_orders([main_photo, *(photo for photo in photos if photo is not main_photo)])
        record_profile_edit(actor, GuardianAction.MAIN_PHOTO_CHANGED)


def delete_photo_with_files(photo: Photo) -> None:
    """Delete photo, and its files after the commit. The caller must hold the profile's lock."""
    db.session.delete(photo)
    _assign_orders(list_photos(photo.profile_id))
    delete_files_after_commit([photo.storage_key, photo.card_storage_key])


def list_photos(profile_id: UUID) -> list[Photo]:
    statement = select(Photo).filter_by(profile_id=profile_id).order_by(Photo.order)
    # The session can hold a photo that was loaded before the profile was locked.
    return list(db.session.scalars(statement.execution_options(populate_existing=True)))


def get_viewable_photo(claims: UrlClaims) -> Photo:
    """Return the photo of a signed URL, if its viewer still has access."""
    row = db.session.execute(
        select(Photo, Profile, User)
        .join(Profile, Profile.id == Photo.profile_id)
        .join(User, User.id == claims.viewer_user_id)
        .where(Photo.id == claims.resource_id)
    ).one_or_none()
    if row is None:
        raise NotFoundError
    photo, owner, viewer = row
    if not can_fetch_photo_file(viewer, owner):
        raise NotFoundError
    return photo


def _find_photo(photos: list[Photo], photo_id: UUID) -> Photo:
    for photo in photos:
        if photo.id == photo_id:
            return photo
    raise NotFoundError


def _assign_orders(photos: list[Photo]) -> None:
    for order, photo in enumerate(photos):
        photo.order = order
