from baytain.policies.actors import Actor, has_active_guardian
from baytain.schemas.own_profile import OwnProfile, OwnProfileAttributes
from baytain.serializers.guardian_names import get_guardian_name
from baytain.serializers.own_verification import get_verification_stage
from baytain.serializers.profile_cards import serialize_photos


def serialize_own_profile(actor: Actor) -> OwnProfile:
    profile = actor.profile
    return OwnProfile(
        **dict(OwnProfileAttributes.model_validate(profile)),
        photos=serialize_photos(profile, actor.user),
        updated_by_guardian_name=get_guardian_name(profile.updated_by_user),
        has_guardian=has_active_guardian(profile),
        verification_stage=get_verification_stage(profile),
    )
