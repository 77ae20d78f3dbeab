import { blocksApi } from '../../api/blocksApi';
import { chatApi } from '../../api/chatApi';
import { guardianLinksApi } from '../../api/guardianLinksApi';
import { interestsApi } from '../../api/interestsApi';
import { ownProfileApi } from '../../api/ownProfileApi';
import { photoRequestsApi } from '../../api/photoRequestsApi';
import { privacyApi } from '../../api/privacyApi';
import { reportsApi } from '../../api/reportsApi';
import { shortlistApi } from '../../api/shortlistApi';

/**
 * The mutations that go through the outbox. Each must be idempotent on the server.
 * The keys and their arguments are stored on the phone: changing one needs an outbox migration.
 */
export const queuedEndpoints = {
  answerPhotoRequest: photoRequestsApi.endpoints.answerPhotoRequest,
  editProfile: ownProfileApi.endpoints.editProfile,
  resolveInterest: interestsApi.endpoints.resolveInterest,
  revokeGuardianLink: guardianLinksApi.endpoints.revokeGuardianLink,
  sendInterest: interestsApi.endpoints.sendInterest,
  sendMessage: chatApi.endpoints.sendMessage,
  setBlocked: blocksApi.endpoints.setBlocked,
  setShortlisted: shortlistApi.endpoints.setShortlisted,
  submitReport: reportsApi.endpoints.submitReport,
  updatePrivacy: privacyApi.endpoints.updatePrivacy,
};

export type WriteType = keyof typeof queuedEndpoints;

export type WriteArguments = {
  [Type in WriteType]: (typeof queuedEndpoints)[Type]['Types']['QueryArg'];
};

/** Writes that protect the member. They are sent ahead of all others. */
export const PRIORITY_WRITE_TYPES: readonly WriteType[] = [
  'answerPhotoRequest',
  'revokeGuardianLink',
  'setBlocked',
  'updatePrivacy',
];
