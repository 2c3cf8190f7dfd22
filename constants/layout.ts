export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const SCREEN_MARGIN = SPACING.lg;

export const RADIUS = { tile: 12, card: 16, gradientCard: 20, sheet: 28, full: 999 } as const;

export const BUTTON_HEIGHT = 54;
export const MIN_TOUCH_SIZE = 44;
export const MIN_TABLET_SIZE = 600;
export const DISABLED_OPACITY = 0.45;

/** The screen margins. The maximum width keeps lines readable on a tablet. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: 640,
  alignSelf: 'center',
  paddingHorizontal: SCREEN_MARGIN,
} as const;
