from baytain.models.accounts import User
from baytain.models.profiles import AccountStatus


def get_guardian_name(user: User | None) -> str | None:
    """Return the name of user, or None for a candidate and for a deleted guardian."""
    if user is None or user.status is AccountStatus.DELETING:
        return None
    return user.display_name
