import { configure } from '@testing-library/react-native';
import createClient from 'openapi-fetch';

import type { components, paths } from '@/models/apiSchema';
import type { Case, Place } from '@/models/case';
import type { Coordinates } from '@/models/geo';

import { DEFAULT_CONDITIONS, POSITION_PRESETS } from '../../dev/simulation/deviceConditions';
import { waitForSentRequests } from './testNetwork';
import { getWorkerServer, type WorkerServer } from './workerServer';

const METERS_PER_DEGREE_OF_LATITUDE = 111_195.08;
/** The limit of `waitFor` and `findBy` queries, which wait for real responses. */
const WAIT_TIMEOUT_MS = 15_000;

/** Where a test device, case and place are by default: Point Pleasant, WV. */
export const TEST_POINT = DEFAULT_CONDITIONS.position;
export const ROSWELL = POSITION_PRESETS['Roswell, NM'];

export type TestUser = components['schemas']['User'] & {
  token: string;
  headers: { Authorization: string };
};

/** Any column of the record's table, in camelCase. */
type Overrides<Model> = Partial<Model> & Record<string, unknown>;

let workerServer: WorkerServer;

async function sendCommand<Result>(path: string, body: object = {}): Promise<Result> {
  const response = await fetch(workerServer.controlUrl + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(`POST ${path} returned ${response.status}: ${await response.text()}`);
  return response.json();
}

/** Arranges and inspects the real server's data. Requires `setUpServer` or `setUpApp`. */
export const server = {
  get apiUrl() {
    return workerServer.apiUrl;
  },
  /** Cases are approved by default. */
  createCases: (overridesList: Overrides<Case>[]) => sendCommand<Case[]>('/cases', overridesList),
  createCase: async (overrides: Overrides<Case> = {}) =>
    (await sendCommand<[Case]>('/cases', [overrides]))[0],
  createPlace: async (overrides: Overrides<Place> = {}) =>
    (await sendCommand<[Place]>('/places', [overrides]))[0],
  createUser: (overrides: Overrides<TestUser> = {}) => sendCommand<TestUser>('/users', overrides),
  getEmailedCode: async (email: string) =>
    (await sendCommand<{ code: string }>('/last-code', { email })).code,
  stopSmtp: () => sendCommand('/smtp/stop'),
  runSql: (text: string, values: unknown[] = []) =>
    sendCommand<Record<string, unknown>[]>('/sql', { text, values }),
  /** Returns a typed client that calls the API as `user` on another device, or signed out. */
  createClient: (user?: TestUser) =>
    createClient<paths>({
      baseUrl: workerServer.apiUrl,
      headers: user?.headers,
    }),
};

/** Gives each test of the calling file the real server with an empty database. */
export function setUpServer() {
  configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });
  beforeAll(async () => {
    workerServer = await getWorkerServer();
  });
  beforeEach(async () => {
    // A write that the previous test left in flight can deadlock with the reset.
    await waitForSentRequests();
    await sendCommand('/reset');
  });
}

export function offsetNorth({ lat, lng }: Coordinates, distanceM: number) {
  return { lat: lat + distanceM / METERS_PER_DEGREE_OF_LATITUDE, lng };
}
