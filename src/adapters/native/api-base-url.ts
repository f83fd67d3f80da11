import Config from 'react-native-config';

/** Returns the server address that the native build read from `.env`. */
export function getApiBaseUrl(): string {
  const apiBaseUrl = Config.API_BASE_URL?.trim() ?? '';
  if (!/^https?:\/\/\S+$/.test(apiBaseUrl)) {
    throw new Error(
      `API_BASE_URL must be an http:// or https:// URL, but is "${apiBaseUrl}". Set it in .env (see .env.example) and rebuild the native app.`,
    );
  }
  return apiBaseUrl;
}
