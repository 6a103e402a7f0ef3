// What a phone holds in stored format 1. Installed apps have records like these, so a change of
// format adds a fixture and a migration, and leaves this file as it is.

import type { KeyValueStorage } from '@/models/dependencies';

const TIME = '2026-10-31T21:00:00.000Z';
const BOX = [-82.4, 38.6, -81.9, 39.1];
const PLACE = { kind: 'town', name: 'Point Pleasant', state: 'WV', lat: 38.8445, lng: -82.1371 };

const SUMMARY = {
  id: 'case-1',
  title: 'Mothman Statue',
  category: 'cryptid',
  locality: 'Point Pleasant, WV',
  lat: 38.8429,
  lng: -82.1388,
  accessLat: 38.843,
  accessLng: -82.139,
  accessType: 'any_time',
  verification: 'unverified',
  coverScene: 'winged_figure',
  thumbnailUrl: '/photos/photo-1/thumbnail',
};

export const RECORDS = {
  preferences: {
    onboardingStep: 'done',
    appearance: 'dark',
    startPlace: PLACE,
    nearbyRadiusMi: 25,
  },
  'cases/case-1': {
    ...SUMMARY,
    story: 'Two couples saw red eyes by the road.',
    accessNote: 'Park on Main Street.',
    safetyNote: null,
    credit: 'Night Owl',
    accessCheckedAt: TIME,
    photoUrls: ['/photos/photo-1'],
    status: 'approved',
    rejectReason: null,
    authorId: 'user-1',
    geohash: 'dnvm5e',
    createdAt: TIME,
  },
  'cases/case-2': { ...SUMMARY, id: 'case-2', title: 'Closed Mine', status: 'unpublished' },
  'case-references/user/library': ['case-1', 'case-2'],
  'case-references/user/viewed': ['case-2'],
  'case-references/user/trips/trip-1': ['case-1'],
  'case-references/downloads/download-1': ['case-1'],
  downloads: {
    downloads: [
      {
        id: 'download-1',
        name: 'Ohio Valley Monsters',
        tripId: 'trip-1',
        boxes: [BOX],
        estimate: { caseCount: 1, placeCount: 1, sizeBytes: 900 },
        tilePlan: {
          detail: 'main_roads',
          regions: [{ bbox: BOX, maxZoom: 10 }],
          estimatedBytes: 27_000_000,
        },
        coverScene: 'winged_figure',
        hasTiles: true,
        updatedAt: TIME,
      },
    ],
    uncommittedIds: ['download-2'],
  },
  'download-indexes/download-1': {
    cases: [{ ...SUMMARY, searchText: 'mothman statue' }],
    places: [{ ...PLACE, population: 4101, searchText: 'point pleasant' }],
  },
  'user/session': {
    user: {
      id: 'user-1',
      email: 'owl@example.com',
      displayName: 'Night Owl',
      role: 'user',
      isPremium: true,
      premiumExpiresAt: '2099-01-01T00:00:00.000Z',
      isSuspended: false,
      createdAt: TIME,
    },
    isExpired: false,
    signedInAtMs: 1_793_480_400_000,
    celebratedCodes: ['first_found'],
    isClaimPending: true,
    isDeletionPending: false,
  },
  'user/achievements': [
    {
      code: 'first_found',
      title: 'First Found',
      description: 'Mark a case Found.',
      metric: 'found',
      threshold: 1,
      progress: 1,
      unlockedAt: TIME,
    },
  ],
  'user/library': {
    confirmed: { saved: { 'case-2': TIME }, found: { 'case-2': TIME } },
    queue: [
      { type: 'save', caseId: 'case-1', createdAt: TIME },
      { type: 'unsave', caseId: 'case-2', createdAt: TIME },
      { type: 'found', caseId: 'case-1', createdAt: TIME, position: { lat: 38.843, lng: -82.139 } },
    ],
  },
  'user/trips/trip-1': {
    id: 'trip-1',
    ownerId: 'user-1',
    name: 'Ohio Valley Monsters',
    mode: 'manual',
    version: 3,
    origin: { name: 'Gallipolis, OH', lat: 38.8098, lng: -82.2024 },
    destination: null,
    stopIds: ['case-1'],
    routeDistanceM: 8700,
    routeTimeS: 700,
    routeGeometry: {
      type: 'LineString',
      coordinates: [
        [-82.2024, 38.8098],
        [-82.139, 38.843],
      ],
    },
    isEstimate: true,
    legs: [
      {
        stopId: 'case-1',
        distanceM: 8700,
        timeS: 700,
        isEstimate: true,
        startIndex: 0,
        endIndex: 1,
      },
    ],
    corridorBoxes: [BOX],
    updatedAt: TIME,
  },
  'user/trip-progress': { 'trip-1': ['case-1'] },
  'user/drafts': {
    caseForms: {
      '["SubmitCase",null]': {
        id: 'case-3',
        title: 'The Grassman',
        category: 'cryptid',
        story: 'Drivers report',
        point: { lat: 38.85, lng: -82.14 },
        accessPoint: null,
        accessType: 'daylight',
        accessNote: '',
        safetyNote: '',
        verification: 'unverified',
        photos: [{ fileName: 'photo-2.jpg' }],
      },
    },
    comments: { 'case-1': { id: 'comment-1', text: 'Bring a flashlight.' } },
    pickerRoute: null,
  },
};

export function writeRecords(storage: KeyValueStorage, overrides: Record<string, unknown> = {}) {
  storage.set('user/owner-id', 'user-1');
  for (const [key, value] of Object.entries({ ...RECORDS, ...overrides })) {
    storage.set(key, `{"version":1,"value":${JSON.stringify(value)}}`);
  }
}
