import { buildInterestSummary, buildProfileCard } from './members';

export function buildInterest(overrides = {}) {
  return {
    ...buildInterestSummary(),
    otherProfile: buildProfileCard(),
    sentByUserId: null,
    sentByGuardianName: null,
    readAt: null,
    ...overrides,
  };
}

/** Returns the handler of GET /interests for the given lists. */
export function createInterestListRoute({
  received = [],
  sent = [],
  accepted = [],
}) {
  const lists = { received, sent, accepted };
  return ({ params }) => ({
    items: lists[params.category],
    nextCursor: null,
    counts: {
      received: received.length,
      sent: sent.length,
      accepted: accepted.length,
    },
  });
}
