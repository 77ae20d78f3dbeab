"""The immediate effects of a deletion request. account_purge.py erases the data later."""

import logging

from baytain.clock import get_current_time
from baytain.database import run_after_commit
from baytain.models.accounts import User
from baytain.models.profiles import AccountStatus
from baytain.operations.conversation_state import update_conversation_closure
from baytain.operations.guardian_links import revoke_all_links
from baytain.operations.locks import lock_row
from baytain.operations.profile_access_events import emit_profile_access_event
from baytain.operations.sessions import revoke_all_sessions

logger = logging.getLogger(__name__)


def delete_account(user: User) -> None:
    """Hide user and end their sessions, links and chats. A repeated call changes nothing."""
    user = lock_row(User, user.id)
    if user.status is AccountStatus.DELETING:
        return

    # A blocked member could otherwise evade the block by deleting and signing up again.
    if user.status is not AccountStatus.BLOCKED:
        user.phone_or_email = None
    user.push_token = None
    user.deletion_requested_at = get_current_time()
    # This call also locks user.profile.
    revoke_all_links(user)
    if user.profile is None:
        user.set_status(AccountStatus.DELETING)
    else:
        emit_profile_access_event(user.profile)
        user.set_status(AccountStatus.DELETING)
        update_conversation_closure(user.profile)
    revoke_all_sessions(user)
    # After a restore from backup, the operator repeats each deletion that is logged here.
    run_after_commit(lambda: logger.info("Account deleted: %s", user.id))
