from baytain.models.accounts import Role, User
from baytain.models.profiles import AccountStatus, Profile
from baytain.policies.actors import Actor, list_acting_user_ids
from baytain.policies.pairs import load_pair
from baytain.policies.photo_access import can_view_photos


def can_fetch_photo_file(viewer: User, owner: Profile) -> bool:
    """Return whether a signed URL of viewer still opens a photo of owner."""
    if viewer.status is not AccountStatus.ACTIVE:
        return False
    # Staff receive signed URLs only from audited reviews and account lookups.
    if viewer.role is Role.STAFF or viewer.id == owner.user_id:
        return True
    if viewer.profile is None:
        return viewer.id in list_acting_user_ids(owner)
    return can_view_photos(load_pair(Actor(viewer, viewer.profile), owner.id))
