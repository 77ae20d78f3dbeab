// Response bodies with fictional members.

export function buildOwnProfile(overrides = {}) {
  return {
    id: 'profile-maryam',
    userId: 'user-maryam',
    displayName: 'Maryam',
    gender: 'female',
    dob: '1999-03-01',
    age: 27,
    country: 'GB',
    city: 'Manchester',
    sect: 'sunni',
    prayer: 'always',
    hijab: 'hijab',
    beard: null,
    maritalHistory: 'never',
    values: ['praying_together', 'caring_for_parents', 'living_simply'],
    education: 'Master’s degree',
    occupation: 'Pharmacist',
    about: 'Hoping to build a calm, generous home.',
    prefAgeMin: 26,
    prefAgeMax: 33,
    prefCountries: ['GB'],
    completedSteps: 4,
    verification: 'verified',
    verificationStage: 'verified',
    hasGuardian: false,
    rejectReason: null,
    firstVerifiedAt: '2027-01-01T12:00:00Z',
    photoVisibility: 'accepted',
    locked: false,
    guardianChatAccess: false,
    updatedBy: 'user-maryam',
    updatedAt: '2027-01-01T12:00:00Z',
    updatedByGuardianName: null,
    photos: [buildPhoto()],
    ...overrides,
  };
}

export function buildMe({ user, badgeCounts, ...overrides } = {}) {
  return {
    user: {
      id: 'user-maryam',
      role: 'candidate',
      phoneOrEmail: 'maryam@example.com',
      status: 'active',
      displayName: null,
      language: 'en',
      isPremium: false,
      premiumUntil: null,
      createdAt: '2027-01-01T12:00:00Z',
      ...user,
    },
    profile: buildOwnProfile(),
    interestQuota: {
      dailyInterestLimit: 5,
      remainingInterestCount: 5,
      resetsAt: '2027-01-02T00:00:00Z',
    },
    capabilities: { canSendPush: true, billingStores: ['app_store'] },
    badgeCounts: {
      unreadNotificationCount: 0,
      pendingInterestCount: 0,
      pendingPhotoRequestCount: 0,
      unreadConversationIds: [],
      ...badgeCounts,
    },
    supportEmail: 'support@baytain.example',
    ...overrides,
  };
}

export function buildProfileCard(overrides = {}) {
  return {
    access: 'full',
    id: 'profile-yusuf',
    displayName: 'Yusuf',
    age: 29,
    gender: 'male',
    city: 'Leeds',
    country: 'GB',
    sect: 'sunni',
    occupation: 'Civil engineer',
    valuesScore: 67,
    sharedValues: ['praying_together', 'living_simply'],
    photoAccess: 'visible',
    mainPhoto: buildPhoto({ id: 'photo-yusuf' }),
    hasGuardian: false,
    isShortlisted: false,
    interest: null,
    interestCooldownEndsAt: null,
    ...overrides,
  };
}

export function buildInterestSummary(overrides = {}) {
  return {
    id: 'interest-1',
    direction: 'received',
    status: 'pending',
    note: '',
    isSentByGuardian: false,
    createdAt: '2027-01-01T12:00:00Z',
    expiresAt: '2027-01-31T12:00:00Z',
    respondedAt: null,
    ...overrides,
  };
}

export function buildPhoto(overrides = {}) {
  return {
    id: 'photo-1',
    cardUrl: 'http://127.0.0.1/files/photos/token?size=card',
    fullUrl: 'http://127.0.0.1/files/photos/token?size=full',
    isRestricted: false,
    ...overrides,
  };
}
