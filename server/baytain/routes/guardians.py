from baytain.http.authentication import (
    get_candidate_actor,
    get_current_user,
    get_user_rate_limit_key,
    get_user_with_role,
)
from baytain.http.blueprint import create_blueprint
from baytain.models.accounts import Role
from baytain.models.profiles import Profile
from baytain.operations import (
    guardian_activity,
    guardian_invites,
    guardian_links,
    linked_candidates,
)
from baytain.rate_limits import limiter
from baytain.schemas.common import EmptyResponse, IdPath, PageQuery
from baytain.schemas.guardians import (
    CandidateLink,
    GuardianActivityPage,
    GuardianLinksResponse,
    LinkedCandidatesResponse,
    RedeemInviteRequest,
)
from baytain.serializers.guardians import (
    serialize_candidate_link,
    serialize_guardian_activities,
    serialize_guardian_links,
)

MAX_INVITES_PER_HOUR = 20

blueprint = create_blueprint("guardians")


@blueprint.get("/guardian-links", responses={200: GuardianLinksResponse})
def get_guardian_links() -> GuardianLinksResponse:
    return _load_guardian_links(get_candidate_actor().profile)


@blueprint.post("/guardian-invites", responses={200: GuardianLinksResponse})
@limiter.limit(f"{MAX_INVITES_PER_HOUR} per hour", key_func=get_user_rate_limit_key)
def create_invite() -> GuardianLinksResponse:
    actor = get_candidate_actor()
    guardian_invites.create_invite(actor)
    return _load_guardian_links(actor.profile)


@blueprint.post("/guardian-links", responses={200: CandidateLink})
def redeem_invite(body: RedeemInviteRequest) -> CandidateLink:
    link, profile = guardian_invites.redeem_invite(get_user_with_role(Role.GUARDIAN), body)
    return serialize_candidate_link(link, profile)


@blueprint.delete("/guardian-links/<id>", responses={200: EmptyResponse})
def revoke_link(path: IdPath) -> EmptyResponse:
    guardian_links.revoke_link(get_current_user(), path.id)
    return EmptyResponse()


@blueprint.get("/linked-candidates", responses={200: LinkedCandidatesResponse})
def list_linked_candidates() -> LinkedCandidatesResponse:
    return linked_candidates.list_linked_candidates(get_user_with_role(Role.GUARDIAN))


@blueprint.get("/guardian-activity", responses={200: GuardianActivityPage})
def list_guardian_activity(query: PageQuery) -> GuardianActivityPage:
    actor = get_candidate_actor()
    page = guardian_activity.list_guardian_activity(actor.profile, query)
    return GuardianActivityPage(
        items=serialize_guardian_activities(actor, page.rows), next_cursor=page.next_cursor
    )


def _load_guardian_links(profile: Profile) -> GuardianLinksResponse:
    return serialize_guardian_links(
        guardian_invites.find_invite(profile), guardian_links.list_linked_guardians(profile)
    )
