import type { Device } from '@vehicle-cases/domain';

/** The first that matches. React Native's requests carry the name of the platform's HTTP library. */
const USER_AGENTS: [RegExp, Device][] = [
  [/\bCFNetwork\//, 'ios_app'],
  [/^okhttp\//, 'android_app'],
  [/iPhone|iPad/, 'ios_browser'],
  [/Android/, 'android_browser'],
  [/\(Windows NT/, 'windows_browser'],
  [/\(Macintosh/, 'mac_browser'],
  [/^Mozilla\//, 'other_browser'],
];

/** The kind is all that is kept of the header. */
export function deviceOf(userAgent = ''): Device {
  return USER_AGENTS.find(([pattern]) => pattern.test(userAgent))?.[1] ?? 'unknown';
}
