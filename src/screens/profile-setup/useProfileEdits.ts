import type { OwnProfile } from '../../api/schema.generated';
import type { ProfileStep } from '../../constants/profileSteps';
import { useActor } from '../../hooks/useActor';
import { useOutboxItems } from '../../hooks/useOutbox';
import type { OutboxItem } from '../../store/outbox/outboxSlice';
import { hasStepChanges } from './profileForm';

type ProfileEdit = OutboxItem<'editProfile'>;

type ProfileEdits = {
  /** The stored profile with the edits applied that the server has not rejected. */
  editedProfile: OwnProfile;
  listEdits(step: ProfileStep, status: ProfileEdit['status']): ProfileEdit[];
};

export function applyEdits(
  profile: OwnProfile,
  edits: ProfileEdit[],
): OwnProfile {
  return Object.assign({}, profile, ...edits.map(edit => edit.args.changes));
}

/** Reads the current candidate's profile edits from the outbox. */
export function useProfileEdits(): ProfileEdits {
  const { actorQuery, profile } = useActor();
  const edits = useOutboxItems('editProfile').filter(
    edit => edit.args.actingProfileId === actorQuery.actingProfileId,
  );

  return {
    editedProfile: applyEdits(
      profile,
      edits.filter(edit => edit.status !== 'failed'),
    ),
    listEdits: (step, status) =>
      edits.filter(
        edit =>
          edit.status === status && hasStepChanges(step, edit.args.changes),
      ),
  };
}
