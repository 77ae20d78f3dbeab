from baytain.http.authentication import get_actor, get_user_with_role
from baytain.http.blueprint import create_blueprint
from baytain.models.accounts import Role
from baytain.operations import own_profile
from baytain.schemas.common import ActorQuery
from baytain.schemas.own_profile import OwnProfile
from baytain.schemas.profile_steps import (
    AboutStep,
    BasicsStep,
    CareerStep,
    FaithStep,
    ProfileChanges,
    SetupStep,
)
from baytain.serializers.own_profile import serialize_own_profile

blueprint = create_blueprint("own_profile")


@blueprint.put("/profile/steps/basics", responses={200: OwnProfile})
def save_basics_step(body: BasicsStep) -> OwnProfile:
    return _save_step(body)


@blueprint.put("/profile/steps/faith", responses={200: OwnProfile})
def save_faith_step(body: FaithStep) -> OwnProfile:
    return _save_step(body)


@blueprint.put("/profile/steps/career", responses={200: OwnProfile})
def save_career_step(body: CareerStep) -> OwnProfile:
    return _save_step(body)


@blueprint.put("/profile/steps/about", responses={200: OwnProfile})
def save_about_step(body: AboutStep) -> OwnProfile:
    return _save_step(body)


@blueprint.patch("/profile", responses={200: OwnProfile})
def edit_profile(query: ActorQuery, body: ProfileChanges) -> OwnProfile:
    actor = get_actor(query)
    own_profile.edit_profile(actor, body)
    return serialize_own_profile(actor)


def _save_step(step: SetupStep) -> OwnProfile:
    actor = own_profile.save_setup_step(get_user_with_role(Role.CANDIDATE), step)
    return serialize_own_profile(actor)
