import { zip } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import type { CaseStatus } from '../../src/db/tables.js';
import { findCaseReports } from '../../src/modules/reports/reports.repository.js';
import { routes } from '../../src/routes.js';
import {
  buildCaseForm,
  createTestComment,
  createTestImage,
  uploadTestPhoto,
  type TestUser,
} from '../support/community.js';
import { createTestCase, createTestUser, TEST_POINT } from '../support/factories.js';
import { DRAFT_ROW, importRows, selectAllDrafts } from '../support/importFiles.js';
import { setUpTestServer } from '../support/setUp.js';
import { createStopIds } from '../support/tripFactories.js';

const { api, db, findLastMail } = await setUpTestServer();

/** A valid request. `id` fills the path's parameter. */
interface RequestParts {
  id?: string;
  query?: object;
  body?: object;
}

/** Creates the record, belonging to `owner`, that the request is about. */
type Fixture = (owner: TestUser) => Promise<RequestParts>;
type Statuses = [anonymous: number, otherUser: number, owner: number, moderator: number];

const CALLERS = ['anonymous', 'another user', 'the owner', 'a moderator'] as const;
const IMAGE = await createTestImage().jpeg().toBuffer();
const BBOX = [-83, 38, -82, 39];
const FORM = buildCaseForm();

function createCaseFixture(status: CaseStatus, body: object = {}): Fixture {
  return async (owner) => {
    const { id } = await createTestCase(db, { status, authorId: owner.id });
    return { id, body: { caseId: id, ...body } };
  };
}

async function arrangeComment(owner: TestUser) {
  return createTestComment(db, { authorId: owner.id });
}

async function arrangePendingPhoto(owner: TestUser) {
  const { id } = await uploadTestPhoto(api, owner);
  await api
    .post('/cases')
    .set(owner.headers)
    .send({ ...FORM, photoIds: [id] });
  return { id };
}

async function arrangeUser({ id }: TestUser) {
  return { id, body: { userId: id } };
}

async function arrangeCaseReport(owner: TestUser) {
  const { id } = await createTestCase(db);
  await api.post(`/cases/${id}/report`).set(owner.headers).send({ reason: 'other' });
  return { id, body: { reportIds: (await findCaseReports(db, id)).map((report) => report.id) } };
}

async function arrangeDraft() {
  await importRows(db, [DRAFT_ROW]);
  return { id: (await selectAllDrafts(db))[0]?.id, body: FORM };
}

async function arrangeTrip(owner: TestUser) {
  const [caseId, ...stopIds] = await createStopIds(db, 3);
  const { body } = await api.post('/trips').set(owner.headers).send({ name: 'Loop', stopIds });
  return { id: body.id, body: { version: body.version, caseId } };
}

async function arrangeSurpriseTrip() {
  await createStopIds(db, 2);
  return { body: { origin: TEST_POINT, mode: 'distance', distanceMi: 50 } };
}

async function arrangeSignInCode({ email }: TestUser) {
  await api.post('/auth/request-code').send({ email });
  return { body: { email, code: findLastMail(email)?.code } };
}

// prettier-ignore
const ACCESS_TABLE: Record<string, [Statuses, (RequestParts | Fixture)?]> = {
  // Statuses for: anonymous, another user, the owner, a moderator.
  getHealth:            [[200, 200, 200, 200]],
  getMapMarkers:        [[200, 200, 200, 200], { query: { bbox: BBOX.join() } }],
  listCasesInView:      [[200, 200, 200, 200], { query: { bbox: BBOX.join() } }],
  listNearbyCases:      [[200, 200, 200, 200], { query: { ...TEST_POINT, radiusMi: 10 } }],
  searchPlacesAndCases: [[200, 200, 200, 200], { query: { q: 'mill' } }],
  getCase:              [[404, 404, 200, 200], createCaseFixture('pending')],
  estimateDownload:     [[200, 200, 200, 200], { body: { boxes: [BBOX] } }],
  getDownload:          [[200, 200, 200, 200], { body: { boxes: [BBOX] } }],

  requestSignInCode:    [[204, 204, 204, 204], { body: { email: 'ada@lorepike.test' } }],
  verifySignInCode:     [[200, 200, 200, 200], arrangeSignInCode],
  signOut:              [[401, 204, 204, 204]],
  getCurrentUser:       [[401, 200, 200, 200]],
  updateCurrentUser:    [[401, 200, 200, 200], { body: { displayName: 'Ada' } }],
  deleteCurrentUser:    [[401, 204, 204, 204]],
  listAchievements:     [[401, 200, 200, 200]],
  redeemReceipt:        [[401, 200, 200, 200], { body: { receipt: 'fake:a:2099-01-01T00:00:00.000Z', intent: 'claim' } }],

  listSavedCases:       [[401, 200, 200, 200]],
  saveCase:             [[401, 200, 200, 200], createCaseFixture('approved')],
  unsaveCase:           [[401, 204, 204, 204], createCaseFixture('approved')],
  listFoundMarks:       [[401, 200, 200, 200]],
  markFound:            [[401, 200, 200, 200], createCaseFixture('approved', { foundLat: FORM.lat, foundLng: FORM.lng })],

  calculateRoute:       [[200, 200, 200, 200], { body: { points: [TEST_POINT, { lat: 39, lng: -82 }] } }],
  listTrips:            [[401, 200, 200, 200]],
  createTrip:           [[401, 201, 201, 201], { body: { name: 'Loop' } }],
  createSurpriseTrip:   [[401, 201, 201, 201], arrangeSurpriseTrip],
  getTrip:              [[401, 404, 200, 404], arrangeTrip],
  updateTrip:           [[401, 404, 200, 404], arrangeTrip],
  deleteTrip:           [[401, 404, 204, 404], arrangeTrip],
  appendTripStop:       [[401, 404, 200, 404], arrangeTrip],
  autoRouteTrip:        [[401, 404, 200, 404], arrangeTrip],
  listTripSuggestions:  [[401, 404, 200, 404], arrangeTrip],

  listSubmissions:      [[401, 200, 200, 200]],
  listDuplicateCases:   [[401, 200, 200, 200], { query: { ...TEST_POINT, title: 'Mill' } }],
  submitCase:           [[401, 201, 201, 201], { body: FORM }],
  editSubmission:       [[401, 404, 200, 404], createCaseFixture('pending', FORM)],
  withdrawSubmission:   [[401, 404, 204, 404], createCaseFixture('pending')],
  uploadPhoto:          [[401, 201, 201, 201]],
  getPhoto:             [[404, 404, 200, 200], arrangePendingPhoto],
  getPhotoThumbnail:    [[404, 404, 200, 200], arrangePendingPhoto],

  listComments:         [[404, 404, 200, 200], createCaseFixture('unpublished')],
  postComment:          [[401, 201, 201, 201], createCaseFixture('approved', { text: 'Boo' })],
  deleteComment:        [[401, 404, 204, 404], arrangeComment],
  reportComment:        [[401, 204, 403, 204], arrangeComment],
  reportCase:           [[401, 204, 204, 204], createCaseFixture('approved', { reason: 'other' })],
  listBlockedUsers:     [[401, 200, 200, 200]],
  blockUser:            [[401, 204, 403, 204], arrangeUser],
  unblockUser:          [[401, 204, 204, 204], arrangeUser],

  getQueueCounts:       [[401, 403, 403, 200]],
  listCasesByStatus:    [[401, 403, 403, 200]],
  listReportedCases:    [[401, 403, 403, 200]],
  listReportedComments: [[401, 403, 403, 200]],
  listSuspendedUsers:   [[401, 403, 403, 200]],
  getCaseReview:        [[401, 403, 403, 200], createCaseFixture('pending')],
  editCase:             [[401, 403, 403, 200], createCaseFixture('approved', FORM)],
  approveCase:          [[401, 403, 403, 200], createCaseFixture('pending')],
  rejectCase:           [[401, 403, 403, 200], createCaseFixture('pending', { reason: 'Vague' })],
  markAccessChecked:    [[401, 403, 403, 200], createCaseFixture('approved')],
  unpublishCase:        [[401, 403, 403, 200], createCaseFixture('approved')],
  republishCase:        [[401, 403, 403, 200], createCaseFixture('unpublished')],
  closeCaseReports:     [[401, 403, 403, 200], arrangeCaseReport],
  hideComment:          [[401, 403, 403, 204], arrangeComment],
  keepComment:          [[401, 403, 403, 204], arrangeComment],
  suspendUser:          [[401, 403, 403, 204], arrangeUser],
  reinstateUser:        [[401, 403, 403, 204], () => createTestUser(db, { suspendedAt: new Date() })],
  listDrafts:           [[401, 403, 403, 200]],
  getDraft:             [[401, 403, 403, 200], arrangeDraft],
  discardDraft:         [[401, 403, 403, 204], arrangeDraft],
  publishDraft:         [[401, 403, 403, 201], arrangeDraft],
};

// Every user has Premium, so that no refusal of a plan hides a missing ownership check.
async function getCallerHeaders(caller: (typeof CALLERS)[number], owner: TestUser) {
  if (caller === 'anonymous') return {};
  if (caller === 'the owner') return owner.headers;
  const role = caller === 'a moderator' ? 'moderator' : 'user';
  return (await createTestUser(db, { role, isPremium: true })).headers;
}

it('has one row in ACCESS_TABLE for each route', () => {
  const operationIds = routes.map((route) => route.operationId);

  expect(Object.keys(ACCESS_TABLE).sort()).toEqual(operationIds.sort());
});

describe.each(routes)('$method $path', ({ operationId, method, path, uploadField }) => {
  const [statuses = [], fixture = {}] = ACCESS_TABLE[operationId] ?? [];

  it.each(zip(CALLERS, statuses))('answers %s with %i', async (caller, expectedStatus) => {
    const owner = await createTestUser(db, { isPremium: true });
    const parts: RequestParts = typeof fixture === 'function' ? await fixture(owner) : fixture;
    const headers = await getCallerHeaders(caller, owner);
    const request = api[method](path.replace(/:\w+/, parts.id ?? ''))
      .set(headers)
      .query(parts.query ?? {});

    const response = await (uploadField
      ? request.attach(uploadField, IMAGE, 'photo.jpg')
      : request.send(parts.body));

    expect(response.status).toBe(expectedStatus);
  });
});
