"""A valid request to each route that concerns a candidate, keyed by method and path."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from baytain.models.profile_options import Gender, PhotoVisibility
from baytain.models.profiles import Profile
from dev.factories.members import create_candidate
from dev.factories.pairs import create_conversation, create_interest, create_photo_request
from dev.factories.photos import create_photo
from tests.support.images import build_file_part


@dataclass(frozen=True)
class CandidateRecords:
    profile: Profile
    other_profile_id: UUID
    received_interest_id: UUID
    sent_interest_id: UUID
    accepted_interest_id: UUID
    photo_id: UUID
    photo_request_id: UUID


# Each value maps CandidateRecords to the path's id and the test client's options.
SHARED_ROUTES = {
    "GET /me": lambda _: {},
    "GET /discover": lambda _: {},
    "GET /profiles/<id>": lambda records: {"id": records.other_profile_id},
    "GET /profile/preview": lambda _: {},
    "PATCH /profile": lambda _: {"json": {"city": "Leeds"}},
    "POST /photos": lambda _: {"data": {"photo": build_file_part()}},
    "GET /shortlist": lambda _: {},
    "PUT /shortlist/<id>": lambda records: {"id": records.other_profile_id},
    "DELETE /shortlist/<id>": lambda records: {"id": records.other_profile_id},
    "GET /interests": lambda _: {"params": {"category": "received"}},
    "POST /interests": lambda records: {
        "json": {"clientId": uuid4().hex, "toProfileId": records.other_profile_id}
    },
    "POST /interests/read": lambda records: {
        "json": {"interestIds": [records.received_interest_id]}
    },
    "GET /chats": lambda _: {},
    "POST /reports": lambda records: {
        "json": {
            "clientId": uuid4().hex,
            "targetProfileId": records.other_profile_id,
            "reason": "fake",
        }
    },
}

# Shared routes whose id names a record that belongs to one candidate.
RECORD_ROUTES = {
    "DELETE /photos/<id>": lambda records: {"id": records.photo_id},
    "POST /photos/<id>/main": lambda records: {"id": records.photo_id},
    "POST /interests/<id>/accept": lambda records: {"id": records.received_interest_id},
    "POST /interests/<id>/decline": lambda records: {"id": records.received_interest_id},
    "POST /interests/<id>/withdraw": lambda records: {"id": records.sent_interest_id},
    "GET /chats/<id>": lambda records: {"id": records.accepted_interest_id},
    "GET /chats/<id>/messages": lambda records: {"id": records.accepted_interest_id},
}

ALLOWED_ROUTES = SHARED_ROUTES | RECORD_ROUTES

FORBIDDEN_ROUTES = {
    "PATCH /privacy": lambda _: {"json": {"locked": True}},
    "GET /photo-requests": lambda _: {},
    "POST /photo-requests": lambda records: {"json": {"toProfileId": records.other_profile_id}},
    "POST /photo-requests/<id>/grant": lambda records: {"id": records.photo_request_id},
    "POST /photo-requests/<id>/deny": lambda records: {"id": records.photo_request_id},
    "GET /verification": lambda _: {},
    "POST /verification": lambda _: {
        "data": {"idImage": build_file_part(), "selfie": build_file_part()}
    },
    "GET /guardian-links": lambda _: {},
    "POST /guardian-invites": lambda _: {},
    "GET /guardian-activity": lambda _: {},
    "GET /blocks": lambda _: {},
    "PUT /blocks/<id>": lambda records: {"id": records.other_profile_id},
    "DELETE /blocks/<id>": lambda records: {"id": records.other_profile_id},
    "GET /premium": lambda _: {},
    "POST /purchases": lambda _: {"json": {"store": "app_store", "receipt": "receipt"}},
    "POST /purchases/failures": lambda _: {"json": {"store": "app_store"}},
    "PUT /profile/steps/basics": lambda _: {
        "json": {
            "displayName": "Amina",
            "gender": "female",
            "dob": "1998-01-01",
            "country": "GB",
            "city": "Leeds",
        }
    },
    "PUT /profile/steps/faith": lambda records: {
        "json": {
            "sect": "sunni",
            "prayer": "always",
            "maritalHistory": "never",
            "values": records.profile.values,
        }
    },
    "PUT /profile/steps/career": lambda _: {"json": {"education": "BA", "occupation": "Teacher"}},
    "PUT /profile/steps/about": lambda _: {
        "json": {"about": "", "prefAgeMin": 25, "prefAgeMax": 35, "prefCountries": []}
    },
}

# These read or change only the account of the caller.
OWN_ACCOUNT_ROUTES = {
    "POST /auth/sign-out",
    "DELETE /me",
    "POST /me/exports",
    "PUT /me/language",
    "PUT /me/role/candidate",
    "PUT /me/role/guardian",
    "GET /linked-candidates",
    "POST /guardian-links",
    "DELETE /guardian-links/<id>",
    "GET /notification-preferences",
    "PATCH /notification-preferences",
    "GET /notifications",
    "POST /notifications/read",
    "POST /notifications/<id>/read",
    "PUT /push-token",
}


def create_candidate_records():
    profile = create_candidate(
        Gender.FEMALE,
        guardian_chat_access=True,
        photo_visibility=PhotoVisibility.REQUEST,
    )
    other_profile = create_candidate(Gender.MALE, photo_visibility=PhotoVisibility.REQUEST)
    conversation = create_conversation(create_candidate(Gender.MALE), profile)
    create_photo(profile)
    return CandidateRecords(
        profile=profile,
        other_profile_id=other_profile.id,
        received_interest_id=create_interest(create_candidate(Gender.MALE), profile).id,
        sent_interest_id=create_interest(profile, create_candidate(Gender.MALE)).id,
        accepted_interest_id=conversation.interest_id,
        photo_id=create_photo(profile, order=1).id,
        photo_request_id=create_photo_request(other_profile, profile).id,
    )


def call_route(test_client, route, records, member, acting_for=None):
    options = (ALLOWED_ROUTES | FORBIDDEN_ROUTES)[route](records)
    method, path = route.replace("<id>", str(options.pop("id", None))).split()
    return test_client.send_request(method, path, member, acting_for=acting_for, **options)
