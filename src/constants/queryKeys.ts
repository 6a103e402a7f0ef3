/** The first element of each query key. Invalidating one refetches every query under it. */
export const QUERY_KEYS = {
  achievements: 'achievements',
  cases: 'cases',
  currentUser: 'current-user',
  library: 'library',
  location: 'location',
} as const;
