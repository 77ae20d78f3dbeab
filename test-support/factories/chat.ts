// Chat responses between Maryam, who is signed in, and Yusuf.
import {
  buildInterestSummary,
  buildMe,
  buildOwnProfile,
  buildProfileCard,
} from './members';

export function buildMessage(sequenceNumber, overrides = {}) {
  return {
    id: `message-${sequenceNumber}`,
    conversationId: 'conversation-1',
    sequenceNumber,
    senderUserId: 'user-yusuf',
    kind: 'text',
    clientId: `client-${sequenceNumber}`,
    body: `Message ${sequenceNumber}`,
    sentAt: '2027-01-02T12:00:00Z',
    deliveredAt: null,
    readAt: null,
    ...overrides,
  };
}

export function buildMessageEvent(sequenceNumber, overrides = {}) {
  return {
    interestId: 'interest-1',
    message: buildMessage(sequenceNumber, overrides),
  };
}

export function buildReceiptEvent(senderUserId, sequenceNumber) {
  return {
    interestId: 'interest-1',
    conversationId: 'conversation-1',
    senderUserId,
    sequenceNumber,
    unreadCount: 0,
  };
}

export function buildChatState({ sendRestriction = null, ...overrides } = {}) {
  return {
    canSend: sendRestriction === null,
    sendRestriction,
    canOwnGuardianRead: false,
    canOtherGuardianRead: false,
    ...overrides,
  };
}

export function buildChat({ state, ...overrides } = {}) {
  return {
    interest: buildInterestSummary({ status: 'accepted' }),
    otherProfile: buildProfileCard(),
    state: buildChatState(state),
    receipts: {
      outgoingDeliveredSequenceNumber: 0,
      outgoingReadSequenceNumber: 0,
      incomingReadSequenceNumber: 1,
    },
    messages: [buildMessage(1)],
    ...overrides,
  };
}

export function buildChatSummary(overrides = {}) {
  return {
    id: 'conversation-1',
    interestId: 'interest-1',
    otherProfile: buildProfileCard(),
    closed: false,
    lastMessage: buildMessage(1),
    lastActivityAt: '2027-01-02T12:00:00Z',
    unreadCount: 0,
    ...overrides,
  };
}

/** The options of renderScreen for Maryam's guardian. */
export function buildGuardianOptions(guardianChatAccess = true) {
  return {
    actorQuery: { actingProfileId: 'profile-maryam' },
    me: buildMe({
      user: { id: 'user-imran', role: 'guardian' },
      profile: buildOwnProfile({ guardianChatAccess }),
    }),
  };
}
