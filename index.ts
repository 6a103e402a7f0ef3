import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createPhoneDependencies } from '@/createPhoneDependencies';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when the release bundle is built');
}

const dependencies = createPhoneDependencies(apiUrl);

registerRootComponent(() => createElement(App, { dependencies }));
