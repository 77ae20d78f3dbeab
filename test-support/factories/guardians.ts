import { buildMe, buildPhoto } from './members';

export function buildGuardianMe(overrides = {}) {
  return buildMe({
    user: { id: 'user-imran', role: 'guardian', displayName: 'Imran' },
    ...overrides,
  });
}

export function buildLinkedCandidate(overrides = {}) {
  return {
    linkId: 'link-1',
    profileId: 'profile-maryam',
    displayName: 'Maryam',
    gender: 'female',
    relationship: 'father',
    age: 27,
    city: 'Manchester',
    verification: 'verified',
    mainPhoto: buildPhoto(),
    guardianChatAccess: false,
    pendingInterestCount: 0,
    ...overrides,
  };
}

export function buildLinkedCandidates(candidates = [], suspendedLinks = []) {
  return { candidates, suspendedLinks, maxCandidateCount: 5 };
}
