import type { ConfigContext } from 'expo/config';

function readApiUrl(): string {
  const apiUrl = process.env.API_URL ?? '';
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(`API_URL must be the server's https:// address, but is "${apiUrl}".`);
  }
  return new URL(apiUrl).href.replace(/\/$/, '');
}

/** Extends app.json for a release. The console calls its own origin, so it needs no API_URL. */
export default function createConfig({ config }: ConfigContext): ConfigContext['config'] {
  return process.env.BUILD_TARGET === 'console'
    ? { ...config, experiments: { baseUrl: '/staff' } }
    : { ...config, extra: { apiUrl: readApiUrl() } };
}
