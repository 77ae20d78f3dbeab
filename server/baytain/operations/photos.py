"""A profile's photos change only under the profile's lock."""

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
    photos = lock_own_profile(actor).photos
    if client_id is not None and any(photo.client_id == client_id for photo in photos):
        return
    if len(photos) >= MAX_PHOTO_COUNT:
        raise PhotoLimitError(limit=MAX_PHOTO_COUNT)
    storage_key, card_storage_key = store_files([full_image, card_image])
    photos.append(
        Photo(storage_key=storage_key, card_storage_key=card_storage_key, client_id=client_id)
    )
    db.session.flush()
    record_profile_edit(actor, GuardianAction.PHOTO_ADDED)


def remove_photo(actor: Actor, photo_id: UUID) -> None:
    profile = lock_own_profile(actor)
    photo = _get_photo(profile, photo_id)
    if len(profile.photos) == 1 and profile.verification in STATUSES_REQUIRING_PHOTO:
        raise LastPhotoError
    delete_photo_with_files(profile, photo)
    record_profile_edit(actor, GuardianAction.PHOTO_REMOVED)


def set_main_photo(actor: Actor, photo_id: UUID) -> None:
    profile = lock_own_profile(actor)
    photo = _get_photo(profile, photo_id)
    if photo.order != 0:
        profile.photos.remove(photo)
        profile.photos.insert(0, photo)
        record_profile_edit(actor, GuardianAction.MAIN_PHOTO_CHANGED)


def delete_photo_with_files(profile: Profile, photo: Photo) -> None:
    """Delete photo, and its files after the commit. The caller must hold the lock of profile."""
    profile.photos.remove(photo)
    delete_files_after_commit([photo.storage_key, photo.card_storage_key])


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


def _get_photo(profile: Profile, photo_id: UUID) -> Photo:
    for photo in profile.photos:
        if photo.id == photo_id:
            return photo
    raise NotFoundError
