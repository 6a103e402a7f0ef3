/** The first element of each query key. Invalidating one refetches every query under it. */
export const QUERY_KEYS = {
  achievements: 'achievements',
  billing: 'billing',
  blocks: 'blocks',
  cases: 'cases',
  comments: 'comments',
  currentUser: 'current-user',
  downloads: 'downloads',
  library: 'library',
  location: 'location',
  moderation: 'moderation',
  photoUploads: 'photo-uploads',
  submissions: 'submissions',
  trips: 'trips',
} as const;

/** Every query whose result can change when a case is submitted, edited or moderated. */
export const CASE_CONTENT_KEYS = [
  QUERY_KEYS.achievements,
  QUERY_KEYS.cases,
  QUERY_KEYS.library,
  QUERY_KEYS.moderation,
  QUERY_KEYS.submissions,
  QUERY_KEYS.trips,
];
