import concurrently from 'concurrently';

const PORT = process.env.PORT ?? '4000';
const APP_PORT = process.env.APP_PORT ?? '8081';

const { result } = concurrently(
  [
    { command: 'npm --silent --prefix server run dev', env: { PORT } },
    {
      // --offline skips the requests to Expo's own services, so no Expo account is needed.
      command: `expo start dev --dev-client --offline --port ${APP_PORT}`,
      env: { EXPO_PUBLIC_DEV_API_PORT: PORT },
    },
  ],
  // Raw output leaves the terminal to Expo, which needs it for its QR code and key commands.
  { raw: true, killOthersOn: ['success', 'failure'] },
);

// The command that failed has already printed its error.
result.catch(() => {
  process.exitCode = 1;
});
