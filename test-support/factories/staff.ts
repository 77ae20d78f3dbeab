import { buildPhoto } from './members';

export function buildQueuePage(
  items,
  queueSize = { count: items.length, isCapped: false },
) {
  return { items, nextCursor: null, queueSize };
}

export function buildReview(id = 'submission-1', displayName = 'Maryam') {
  return {
    id,
    identity: { displayName, dob: '1999-03-14', gender: 'female' },
    age: 27,
    country: 'GB',
    submittedAt: '2027-01-01T12:00:00Z',
    isReverification: false,
    previousRejectReason: null,
    idImageUrl: `https://api.example.com/files/id-images/${id}`,
    selfieUrl: `https://api.example.com/files/selfies/${id}`,
    photos: [buildPhoto()],
  };
}

export function buildStaffAccount(overrides = {}) {
  return {
    id: 'user-kamran',
    role: 'candidate',
    status: 'active',
    phoneOrEmail: 'kamran@example.com',
    displayName: 'Kamran',
    isPremium: false,
    createdAt: '2026-11-01T12:00:00Z',
    reportCount: 1,
    canChangeStatus: true,
    profile: {
      id: 'profile-kamran',
      age: 31,
      gender: 'male',
      city: 'Leeds',
      country: 'GB',
      education: 'Diploma',
      occupation: 'Trader',
      about: 'Ready to settle down.',
      verification: 'verified',
      photos: [
        buildPhoto({ id: 'photo-1' }),
        buildPhoto({
          id: 'photo-2',
          cardUrl: 'https://api.example.com/photo-2',
        }),
      ],
    },
    ...overrides,
  };
}

export function buildReportDetails(overrides = {}) {
  return {
    id: 'report-1',
    status: 'open',
    reason: 'abusive',
    text: 'He asked me for money.',
    createdAt: '2027-01-01T12:00:00Z',
    reporter: { displayName: 'Maryam', isGuardian: false },
    target: buildStaffAccount(),
    messages: [
      {
        id: 'message-1',
        isFromTarget: true,
        body: 'Can you lend me some?',
        sentAt: '2027-01-01T11:00:00Z',
      },
    ],
    otherReports: [
      {
        id: 'report-2',
        status: 'dismissed',
        reason: 'fake',
        text: '',
        createdAt: '2026-12-01T12:00:00Z',
      },
    ],
    ...overrides,
  };
}
