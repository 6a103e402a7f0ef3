import { existsSync } from 'node:fs';

import concurrently from 'concurrently';

// Expo would look for this file in dev/, its project root here.
if (existsSync('.env')) process.loadEnvFile('.env');

const serverPort = process.env.PORT ?? '4000';
const appPort = process.env.APP_PORT ?? '8081';

const { result } = concurrently(
  [
    { command: 'npm --silent --prefix server run dev', env: { PORT: serverPort } },
    {
      command: `npm --silent run dev:app -- --port ${appPort}`,
      env: { EXPO_PUBLIC_DEV_API_PORT: serverPort },
    },
  ],
  // Raw output leaves the terminal to Expo, which needs it for its QR code and key commands.
  { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'first' },
);

// The command that failed has already printed its error.
result.catch(() => {
  process.exitCode = 1;
});
