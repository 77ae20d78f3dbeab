export const PROFILE_STEPS = ['basics', 'faith', 'career', 'about'] as const;

export type ProfileStep = (typeof PROFILE_STEPS)[number];
