import { useEffect, useState } from 'react';
import type { ProfileChanges } from '../../api/schema.generated';
import type { ProfileStep } from '../../constants/profileSteps';
import { useActor } from '../../hooks/useActor';
import { useOutboxActions } from '../../hooks/useOutbox';
import {
  createFormValues,
  hasStepChanges,
  pickChangedFields,
  showRequestError,
  type ProfileForm,
} from './profileForm';
import { applyEdits, useProfileEdits } from './useProfileEdits';
import { useProfileForm } from './useProfileForm';

type StepEdit = {
  form: ProfileForm;
  getChanges(values: ProfileChanges): ProfileChanges;
  /** Whether saving `changes` hides the profile until a new ID photo and selfie are approved. */
  requiresReverification(changes: ProfileChanges): boolean;
  /** Replaces the failed edits with one write of `changes`. */
  enqueueChanges(changes: ProfileChanges): void;
};

/** The edit form of `step`. It opens with the values and the error of any failed edit. */
export function useStepEdit(step: ProfileStep): StepEdit {
  const { actorQuery, profile } = useActor();
  const { enqueueWrite, discardWrite } = useOutboxActions();
  const { editedProfile, listEdits } = useProfileEdits();
  // Comparing with the profile at opening keeps another editor's later changes out of the request.
  const [initialProfile] = useState(editedProfile);
  const [failedEdits] = useState(() => listEdits(step, 'failed'));
  const form = useProfileForm(
    step,
    createFormValues(applyEdits(initialProfile, failedEdits)),
  );
  const requestError = failedEdits.at(-1)?.error;

  useEffect(() => {
    if (requestError) {
      showRequestError(form, step, requestError);
    }
  }, [form, requestError, step]);

  function getChanges(values: ProfileChanges): ProfileChanges {
    return pickChangedFields(step, values, initialProfile);
  }

  function requiresReverification(changes: ProfileChanges): boolean {
    return (
      profile.verification === 'verified' &&
      ('displayName' in changes || 'dob' in changes)
    );
  }

  function enqueueChanges(changes: ProfileChanges): void {
    failedEdits.forEach(edit => discardWrite(edit.id));
    if (hasStepChanges(step, changes)) {
      enqueueWrite({
        type: 'editProfile',
        args: { ...actorQuery, changes },
        memberName: profile.displayName,
      });
    }
  }

  return { form, getChanges, requiresReverification, enqueueChanges };
}
