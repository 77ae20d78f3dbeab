export const colors = {
  primary: '#D20236',
  primaryDark: '#6C011C',
  primaryTint: '#FDF2F5',
  primaryTintBorder: '#F0D0D8',
  primaryDisabled: '#E9A9B6',
  onPrimary: '#FFFFFF',
  success: '#1A7F37',
  successTint: '#EAFAF0',
  warning: '#9A6700',
  warningTint: '#FFF7E6',
  info: '#2B6CB0',
  infoTint: '#EEF4FC',
  goldOnPrimary: '#F6D97E',
  goldLogo: '#E8BE52',
  textPrimary: '#111111',
  textBody: '#333333',
  textMuted: '#666666',
  surface: '#FFFFFF',
  surfaceMuted: '#F5F5F5',
  surfaceInverse: '#2B1B20',
  surfaceOnPrimary: 'rgba(255, 255, 255, 0.16)',
  backgroundGrouped: '#F7F7F7',
  backgroundAuth: '#FFF7F9',
  backgroundAuthOrnament: 'rgba(210, 2, 54, 0.06)',
  backgroundMedia: '#000000',
  backdrop: 'rgba(0, 0, 0, 0.4)',
  coverScrim: '#2E000C',
  borderCard: '#F0F0F0',
  borderInput: '#E0E0E0',
  borderControl: '#8C8C8C',
  bubbleOutgoing: '#FDEAEF',
  bubbleIncoming: '#F0F0F0',
  skeleton: '#ECECEC',
  skeletonStrong: '#E0E0E0',
  trackOnPrimary: 'rgba(255, 255, 255, 0.28)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** The start and end colors of a diagonal gradient. */
export type Gradient = readonly [string, string];

export const primaryGradient: Gradient = [colors.primaryDark, colors.primary];

export const tones = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  solid: { foreground: 'onPrimary', background: 'primary' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  info: { foreground: 'info', background: 'infoTint' },
  error: { foreground: 'primary', background: 'primaryTint' },
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  surface: { foreground: 'primary', background: 'surface' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const placeholderTints = {
  plum: { gradient: ['#85548F', '#4A2259'], light: '#F8ECF4' },
  teal: { gradient: ['#2F8585', '#124650'], light: '#E9F5F1' },
  rose: { gradient: ['#B5526D', '#6E1E3C'], light: '#FDEEEE' },
  indigo: { gradient: ['#5568A8', '#262F66'], light: '#EEF0FB' },
} as const;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  control: 8,
  card: 14,
  section: 16,
  /** Fully rounds one line of text without cutting into the corners of wrapped text. */
  chip: 20,
  sheet: 24,
  pill: 999,
} as const;

export const iconSizes = { sm: 14, md: 18, lg: 22 } as const;

export const shadows = {
  card: '0 2px 6px rgba(0, 0, 0, 0.05)',
  floating: '0 6px 24px rgba(0, 0, 0, 0.16)',
} as const;

export const MIN_TOUCH_TARGET_SIZE = 44;

export const HEADER_HEIGHT = 60;

export const DISABLED_OPACITY = 0.4;

export const ANIMATION_DURATION_MS = 220;

/** The font scale limit for text in a control that cannot grow, such as a badge or a tab. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
