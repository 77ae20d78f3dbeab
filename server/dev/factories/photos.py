from pathlib import Path

from baytain.context import get_adapters
from baytain.models.photos import Photo
from baytain.models.profiles import Profile
from baytain.models.verification import VerificationSubmission
from dev.factories.rows import insert_row

PORTRAIT_DIRECTORY = Path(__file__).parent.parent / "portraits"


def read_portrait(portrait_name: str) -> bytes:
    return (PORTRAIT_DIRECTORY / f"{portrait_name}.jpg").read_bytes()


def create_photo(profile: Profile, portrait_name: str = "female-01", order: int = 0) -> Photo:
    return insert_row(
        Photo(
            profile_id=profile.id,
            storage_key=_store_portrait(portrait_name),
            card_storage_key=_store_portrait(portrait_name),
            order=order,
        )
    )


def create_submission(
    profile: Profile, selfie_portrait_name: str | None = None, **overrides: object
) -> VerificationSubmission:
    """Create a pending submission with both of its files."""
    return insert_row(
        VerificationSubmission(
            profile_id=profile.id,
            id_image_key=_store_portrait(f"specimen-id-{profile.gender}"),
            selfie_key=_store_portrait(selfie_portrait_name or f"{profile.gender}-01"),
            **overrides,
        )
    )


def _store_portrait(portrait_name: str) -> str:
    return get_adapters().file_storage.save_file(read_portrait(portrait_name))
