/** Set when the app is built. `npm run phone` sets it to the computer that it runs on. */
export const serverUrl: string =
  process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/$/, '') ?? 'http://127.0.0.1:3000';
