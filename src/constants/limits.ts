// The server enforces these limits. The app checks them first only to answer faster.

export const SEARCH_MAX_LENGTH = 100;
export const NEARBY_RADII_MI = [10, 25, 50, 100] as const;
export const FOUND_RADIUS_M = 500;
export const DISPLAY_NAME_LENGTH = { min: 2, max: 30 } as const;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_RESEND_DELAY_S = 60;
