from baytain.models.accounts import Role, User
from baytain.models.profiles import AccountStatus


def can_change_account_status(user: User) -> bool:
    """Return whether staff may block or unblock user."""
    return user.role is not Role.STAFF and user.status is not AccountStatus.DELETING
