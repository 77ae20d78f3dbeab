from baytain.models.photo_requests import PhotoRequest
from baytain.policies.actors import Actor
from baytain.policies.pairs import load_pairs
from baytain.schemas.photo_requests import ReceivedPhotoRequest
from baytain.serializers.profile_cards import serialize_profile_card


def serialize_photo_requests(
    actor: Actor, photo_requests: list[PhotoRequest]
) -> list[ReceivedPhotoRequest]:
    pairs = load_pairs(actor, [photo_request.from_profile_id for photo_request in photo_requests])
    return [
        ReceivedPhotoRequest(
            id=photo_request.id,
            status=photo_request.status,
            created_at=photo_request.created_at,
            requester=serialize_profile_card(pairs[photo_request.from_profile_id]),
        )
        for photo_request in photo_requests
    ]
