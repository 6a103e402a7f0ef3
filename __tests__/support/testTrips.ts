import { act, screen, waitFor } from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import type { Trip } from '@/models/trip';

import { renderApp } from './testApp';
import { offsetNorth, server, TEST_POINT, type TestUser } from './testServer';
import { getOpenedUrls } from './testSystem';
import { openTab, pressButton } from './userActions';

export const TRIP_NAME = 'Ohio Valley Monsters';
export const FIVE_STOP_TITLES = ['Asylum', 'Bridge', 'Cave', 'Depot', 'Estate'];

const STOP_SPACING_M = 10_000;

/** Creates one case for each title, 10 km apart on a line north of `TEST_POINT`. */
export function createStops(titles: string[]) {
  return server.createCases(
    titles.map((title, index) => ({
      title,
      ...offsetNorth(TEST_POINT, (index + 1) * STOP_SPACING_M),
    })),
  );
}

export function createStopTitles(count: number) {
  return Array.from({ length: count }, (_, index) => `Case ${index + 1}`);
}

/** Creates the trip as if on an earlier day, so that the app celebrates no achievement. */
export async function createTrip(
  user: TestUser,
  fields: Partial<Pick<Trip, 'name' | 'stopIds' | 'origin' | 'destination'>> = {},
) {
  const { data, error } = await server
    .createClient(user)
    .POST('/trips', { body: { name: TRIP_NAME, ...fields } });
  if (!data) throw new Error(`POST /trips failed: ${JSON.stringify(error)}`);
  await server.runSql("UPDATE user_achievements SET unlocked_at = unlocked_at - interval '1 day'");
  return data;
}

export async function getServerTrips(user: TestUser) {
  const { data } = await server.createClient(user).GET('/trips');
  return data?.items ?? [];
}

export async function openTrip() {
  await openTab('Trips');
  await pressButton(new RegExp(`^${TRIP_NAME}`));
  await screen.findByRole('button', { name: 'Add stop' });
}

/** Creates a user with one trip, and opens that trip in a new install of the app. */
export async function renderTrip(stopTitles: string[], { isPremium = false } = {}) {
  const user = await server.createUser({ isPremium });
  const stops = stopTitles.length > 0 ? await createStops(stopTitles) : [];
  const trip = await createTrip(user, { stopIds: stops.map((stop) => stop.id) });
  const device = await renderApp({ user });
  await openTrip();
  return { user, stops, trip, device };
}

export function getStopTitles() {
  return screen.queryAllByTestId('stop-title').map((title) => title.props.children);
}

export async function expectStopTitles(expectedTitles: string[]) {
  await waitFor(() => expect(getStopTitles()).toEqual(expectedTitles));
}

export async function expectServerStopTitles(user: TestUser, expectedTitles: string[]) {
  await waitFor(async () => {
    const [trip] = await getServerTrips(user);
    expect(trip.stops.map((stop) => stop.title)).toEqual(expectedTitles);
  });
}

export async function chooseStopAction(stopTitle: string, actionTitle: string) {
  await pressButton(stopTitle);
  await pressButton(actionTitle);
}

/** Reports a finished drag. The gesture itself needs layout, so a browser test covers it. */
export async function dropStop(from: number, to: number) {
  await act(async () => screen.UNSAFE_getByType(DraggableFlatList).props.onDragEnd({ from, to }));
}

/** The label of each destination that the maps app was asked to open. */
export function getOpenedLabels() {
  return getOpenedUrls().map((url) => /[=(]([^=()]+)\)?$/.exec(decodeURIComponent(url))?.[1]);
}
