from baytain.policies.chat_access import Participant, SendRestriction
from baytain.schemas.chat import ChatState


def serialize_chat_state(
    own_side: Participant, other_side: Participant, restriction: SendRestriction | None
) -> ChatState:
    return ChatState(
        can_send=restriction is None,
        send_restriction=restriction,
        can_own_guardian_read=own_side.can_guardian_read,
        can_other_guardian_read=other_side.can_guardian_read,
    )
