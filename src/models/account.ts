import type { components } from './apiSchema';

export type Achievement = components['schemas']['Achievement'];
export type SignInResult = components['schemas']['SignInResult'];
export type User = components['schemas']['User'];
