// Response bodies of Discover, Profile Detail and Shortlist.
import { buildPhoto, buildProfileCard } from './members';

export function buildLockedCard(overrides = {}) {
  return {
    access: 'locked',
    id: 'profile-yusuf',
    initial: 'Y',
    age: 29,
    country: 'GB',
    interest: null,
    ...overrides,
  };
}

export function buildProfileResponse({ card, details } = {}) {
  return {
    card: buildProfileCard(card),
    details: {
      about: 'I design bridges and coach a football team.',
      prayer: 'always',
      hijab: null,
      beard: 'trimmed',
      maritalHistory: 'never',
      education: 'MEng',
      values: ['praying_together', 'living_simply', 'travel', 'mosque_life'],
      prefAgeMin: 24,
      prefAgeMax: 31,
      prefCountries: ['GB', 'CA'],
      photos: [
        buildPhoto({ id: 'photo-yusuf' }),
        buildPhoto({ id: 'photo-2' }),
      ],
      ...details,
    },
  };
}

export function buildShortlistEntry(overrides = {}) {
  return {
    id: 'entry-1',
    card: buildProfileCard({ isShortlisted: true }),
    isAddedByViewer: true,
    addedByName: 'Maryam',
    createdAt: '2027-01-01T12:00:00Z',
    ...overrides,
  };
}
