// The server enforces these limits. The app checks them first only to answer faster.

export const SEARCH_MAX_LENGTH = 100;
export const NEARBY_RADII_MI = [10, 25, 50, 100] as const;
export const FOUND_RADIUS_M = 500;
export const TRIP_NAME_LENGTH = { min: 1, max: 60 } as const;
export const MAX_TRIP_STOPS = 25;
export const MAX_FREE_TRIPS = 1;
export const MAX_FREE_STOPS = 5;
export const SURPRISE_DISTANCE_MI = { min: 10, max: 300 } as const;
export const SURPRISE_DURATION_H = { min: 1, max: 10 } as const;
export const DISPLAY_NAME_LENGTH = { min: 2, max: 30 } as const;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_RESEND_DELAY_S = 60;

export const CASE_TEXT_LENGTHS = {
  title: { min: 3, max: 80 },
  story: { min: 20, max: 5000 },
  accessNote: { min: 0, max: 500 },
  safetyNote: { min: 0, max: 500 },
} as const;
export const MAX_ACCESS_DISTANCE_M = 2000;
export const MAX_PHOTO_COUNT = 5;
export const COMMENT_LENGTH = { min: 1, max: 1000 } as const;
export const REPORT_NOTE_LENGTH = { min: 0, max: 500 } as const;
export const REJECT_REASON_LENGTH = { min: 1, max: 500 } as const;
