/** The tag of every cached response that holds the card or details of `profileId`. */
export function createProfileTag(profileId: string) {
  return { type: 'Profile', id: profileId } as const;
}
