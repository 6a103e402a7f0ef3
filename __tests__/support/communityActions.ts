import { fireEvent, screen } from '@testing-library/react-native';

import type { CaseComment } from '@/models/community';

import { findMap } from './testMap';
import { offsetNorth, server, TEST_POINT, type TestUser } from './testServer';
import { enterText, openTab, pressButton, pressRadio } from './userActions';

export async function postComment(author: TestUser, caseId: string, text: string) {
  const request = { params: { path: { id: caseId } }, body: { text } };
  const { data } = await server.createClient(author).POST('/cases/{id}/comments', request);
  return data as CaseComment;
}

export async function reportAsNewUser({ id }: CaseComment) {
  const client = server.createClient(await server.createUser());
  await client.POST('/comments/{id}/report', { params: { path: { id } }, body: {} });
}

export async function openQueue(name: RegExp) {
  await openTab('Profile');
  await pressButton(/^Moderation/);
  await pressButton(name);
}

/** The picker mounts its map once its panel has a height, which the test renderer never gives. */
export async function findPickerMap() {
  const panel = await screen.findByTestId('point-picker-panel');
  fireEvent(panel, 'layout', { nativeEvent: { layout: { height: 180 } } });
  return findMap();
}

/** Opens Submit Case and fills it in up to the choice of the access point. */
export async function startSubmission(title: string) {
  await pressButton('Submit a case');
  await enterText('Title', title);
  await pressRadio('Cryptid');
  await enterText('Story', 'Drivers report a tall shape that crosses here at dusk.');
  await pressButton(/^Case pin/);
  await findPickerMap();
  await pressButton('Set pin');
  await screen.findByText('Where do visitors stop?');
}

export async function moveCrosshairNorth(distanceM: number) {
  (await findPickerMap()).panTo({ center: offsetNorth(TEST_POINT, distanceM) });
}

/** Opens Submit Case and fills in a valid case. */
export async function fillSubmission(title: string, accessDistanceM = 100) {
  await startSubmission(title);
  await moveCrosshairNorth(accessDistanceM);
  await pressButton('Set access point');
}

export async function sendSubmission() {
  await pressButton('Send for review');
  await screen.findByText(/^Sent for review/);
}
