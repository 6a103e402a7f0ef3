/** Returns EXPO_PUBLIC_API_URL if set, or else the server that `npm run dev` started. */
export function getDevApiUrl(hostname: string): string {
  return (
    process.env.EXPO_PUBLIC_API_URL || `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`
  );
}
