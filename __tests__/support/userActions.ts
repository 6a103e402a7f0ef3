import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { server } from './testServer';

/** Waits for the control to be enabled. Of several matches, presses the one on the top layer. */
async function pressControl(role: string, name: string | RegExp) {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await userEvent.press(controls[controls.length - 1]);
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);
export const pressCheckbox = (name: string | RegExp) => pressControl('checkbox', name);
export const pressRadio = (name: string | RegExp) => pressControl('radio', name);
export const openTab = (name: string) => pressControl('tab', name);

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** The titles of the case rows on screen, from the top. */
export function getCaseTitles() {
  return screen.queryAllByTestId('case-title').map((title) => title.props.children);
}

export async function expectCaseTitles(expectedTitles: string[]) {
  await waitFor(() => expect(getCaseTitles()).toEqual(expectedTitles));
}

/** Submits `email` on the sign-in screen and returns the code that SMTP delivered. */
export async function requestCode(email: string) {
  await enterText('Email', email);
  await pressButton('Send code');
  await screen.findByLabelText('Code');
  return server.getEmailedCode(email);
}

export async function signIn(email: string) {
  await enterText('Code', await requestCode(email));
}

export async function signOut() {
  await openTab('Profile');
  await pressButton(/^Sign out,/);
  await pressButton('Sign out');
  await screen.findByText('Not signed in');
}

export function pullToRefresh(listLabel: string) {
  const list = screen.getAllByLabelText(listLabel).find(({ props }) => props.refreshControl);
  act(() => list?.props.refreshControl.props.onRefresh());
}
