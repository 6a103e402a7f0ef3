import type { Achievement, SignInResult, User } from '@/models/account';

import type { ApiClient } from './client';

export function requestSignInCode(api: ApiClient, email: string): Promise<void> {
  return api.send((client) => client.POST('/auth/request-code', { body: { email } }));
}

export function verifySignInCode(
  api: ApiClient,
  email: string,
  code: string,
): Promise<SignInResult> {
  return api.send((client) => client.POST('/auth/verify', { body: { email, code } }));
}

export function revokeSession(api: ApiClient): Promise<void> {
  return api.send((client) => client.POST('/auth/sign-out'));
}

export function getCurrentUser(api: ApiClient, signal?: AbortSignal): Promise<User> {
  return api.send((client) => client.GET('/me'), { signal });
}

export function updateDisplayName(api: ApiClient, displayName: string): Promise<User> {
  return api.send((client) => client.PATCH('/me', { body: { displayName } }));
}

export function deleteAccount(api: ApiClient): Promise<void> {
  return api.send((client) => client.DELETE('/me'));
}

export async function listAchievements(
  api: ApiClient,
  signal: AbortSignal,
): Promise<Achievement[]> {
  const page = await api.send((client) => client.GET('/me/achievements'), { signal });
  return page.items;
}
