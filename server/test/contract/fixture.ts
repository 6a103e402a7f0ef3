import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import type { Database } from '../../src/db/database.js';
import { caseStatusSchema } from '../../src/modules/cases/cases.schemas.js';
import { insertDrafts } from '../../src/modules/drafts/drafts.repository.js';
import { findCaseReports } from '../../src/modules/reports/reports.repository.js';
import { importRoads } from '../../src/modules/roads/roads.service.js';
import { toLngLat } from '../../src/modules/routing/engine.js';
import { createTrip } from '../../src/modules/trips/tripEdits.service.js';
import { createTestComment, uploadTestPhoto } from '../support/community.js';
import {
  createTestCase,
  createTestCases,
  createTestPlaces,
  createTestUser,
  TEST_POINT,
} from '../support/factories.js';
import { buildRoad } from '../support/roadFactories.js';
import type { TestServer } from '../support/testServer.js';
import { createStopIds, getPointAtKm } from '../support/tripFactories.js';
import type { KnownValues } from './arbitraries.js';

const BBOX = [-83, 38, -82, 39];
const SORT_KEY = {
  id: '00000000-0000-4000-8000-000000000000',
  time: '2025-01-01T00:00:00Z',
  distance: 0,
  isUrgent: true,
};

const CONSTANT_VALUES: KnownValues = {
  lat: [TEST_POINT.lat],
  lng: [TEST_POINT.lng],
  accessLat: [TEST_POINT.lat],
  accessLng: [TEST_POINT.lng],
  foundLat: [TEST_POINT.lat],
  foundLng: [TEST_POINT.lng],
  bbox: [BBOX.join(), '-180,-90,180,90', '170,50,-165,60', '0,0,0,0'],
  boxes: [[BBOX]],
  categories: [undefined, 'ghost_lore,uap', ['ghost_lore']],
  cursor: [undefined, Buffer.from(JSON.stringify(SORT_KEY)).toString('base64url')],
  q: ['lantern', 'point pleasant wv'],
  receipt: ['fake:store-1:2099-01-01T00:00:00Z'],
  revision: [1],
  version: [1, 2, 3],
};

/** Stores a record of each kind, and returns the callers and the values that refer to them. */
export async function createFixture(server: TestServer) {
  const { api, db, dependencies, findLastMail } = server;
  const owner = await createTestUser(db, { role: 'moderator', isPremium: true });
  const freeUser = await createTestUser(db);
  const suspendedUser = await createTestUser(db, { suspendedAt: new Date() });
  await api.post('/auth/request-code').send({ email: owner.email });

  const reportedCase = await createTestCase(db);
  await api
    .post(`/cases/${reportedCase.id}/report`)
    .set(freeUser.headers)
    .send({ reason: 'unsafe' });
  const ownCases = await createTestCases(
    db,
    caseStatusSchema.options.map((status) => ({ status, authorId: owner.id })),
  );
  const caseIds = getIds([reportedCase, ...ownCases]);
  const comments = await Promise.all(
    [owner, freeUser].map(({ id }) =>
      createTestComment(db, { caseId: reportedCase.id, authorId: id, queuedAt: new Date() }),
    ),
  );
  const photo = await uploadTestPhoto(api, owner);
  const draftIds = await createDraftIds(db, 5);

  await createTestPlaces(db, [{}]);
  await importRoads(db, [buildRoad([0, 10].map(getPointAtKm).map(toLngLat))]);
  const stopIds = await createStopIds(db, 3);
  const trip = await createTrip(dependencies, owner.id, { name: 'Loop', stopIds }, 'manual');
  const body = {
    caseId: reportedCase.id,
    userId: suspendedUser.id,
    foundLat: TEST_POINT.lat,
    foundLng: TEST_POINT.lng,
  };
  for (const path of ['/saves', '/found', '/blocks'])
    await api.post(path).set(owner.headers).send(body);

  const userIds = getIds([owner, freeUser, suspendedUser]);
  const knownValues: KnownValues = {
    ...CONSTANT_VALUES,
    email: [owner.email, freeUser.email],
    code: [findLastMail(owner.email)?.code],
    id: [undefined, trip.id, ...getIds([...ownCases, ...comments])],
    caseId: caseIds,
    userId: userIds,
    stopIds: [stopIds, stopIds.toReversed(), []],
    photoIds: [[photo.id], []],
    reportIds: [getIds(await findCaseReports(db, reportedCase.id))],
    blocks: userIds,
    cases: caseIds,
    comments: getIds(comments),
    drafts: draftIds,
    photos: [photo.id],
    saves: caseIds,
    trips: [trip.id],
    users: userIds,
  };
  return { owner, freeUser, suspendedUser, knownValues };
}

async function createDraftIds(db: Database, draftCount: number) {
  const points = range(draftCount).map(() => ({ id: randomUUID(), ...TEST_POINT }));
  const source = { titleKey: 'lantern', fileName: 'cases.csv', rowNumber: 2 };
  await db
    .insertInto('importedRows')
    .values(points.map((point) => ({ ...point, ...source })))
    .execute();
  await insertDrafts(
    db,
    points.map((point) => ({ ...point, title: 'Lantern' })),
  );
  return getIds(points);
}

function getIds(records: { id: string }[]) {
  return records.map(({ id }) => id);
}
