import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { Platform } from 'react-native';
import { SIGN_IN_RETURN_URL } from '@/lib/device/addresses';

const MOBILE = join(__dirname, '../..');
const SCHEME = SIGN_IN_RETURN_URL.split(':')[0];

type Element = { $: Record<string, string> };

interface Native {
  config: ExpoConfig;
  infoPlist: Record<string, unknown>;
  manifest: { 'uses-permission': Element[]; application: Element[] };
}

function runJson(program: string, words: string[], env = process.env) {
  const command = [require.resolve(program), ...words, '--json'];
  return JSON.parse(
    execFileSync(process.execPath, command, { cwd: MOBILE, env, encoding: 'utf8', stdio: 'pipe' }),
  );
}

/** What `expo prebuild` would write, worked out with no native SDK. */
function introspect(settings: Record<string, string> = {}): Native {
  const env = {
    ...process.env,
    ALLOW_PLAIN_HTTP: '',
    BUILD_NUMBER: '',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...settings,
  };
  const config = runJson('expo/bin/cli', ['config', '--type', 'introspect'], env);
  const { ios, android } = config._internal.modResults;
  return { config, infoPlist: ios.infoPlist, manifest: android.manifest.manifest };
}

const { config, infoPlist, manifest } = introspect();
const adjusted = introspect({ ALLOW_PLAIN_HTTP: '1', BUILD_NUMBER: '42' });

test('the app has its name, and its icons exist', () => {
  expect(infoPlist.CFBundleDisplayName).toBe('Vehicle Cases');
  for (const icon of [config.icon, config.android?.adaptiveIcon?.foregroundImage]) {
    expect(existsSync(join(MOBILE, String(icon)))).toBe(true);
  }
});

if (Platform.OS === 'ios') {
  test('iOS is told of the purposes that apply and no others, in both languages', () => {
    const purposes = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(purposes.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const key of purposes) {
      expect(infoPlist[key]).not.toContain('$(PRODUCT_NAME)');
      expect(config.locales).toHaveProperty(['sv', 'ios', key]);
    }
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('iOS hands the return from sign-in to the app', () => {
    expect(infoPlist.CFBundleURLTypes).toEqual([{ CFBundleURLSchemes: expect.arrayContaining([SCHEME]) }]);
  });

  test('iOS starts the app through a scene, as Xcode 27 demands', () => {
    expect(JSON.stringify(infoPlist.UIApplicationSceneManifest)).toContain('EXExpoAppSceneDelegate');
  });

  test('the build number is a setting, and one that a store would refuse stops the build', () => {
    expect([infoPlist.CFBundleVersion, adjusted.infoPlist.CFBundleVersion]).toEqual(['1', '42']);
    expect([config.android?.versionCode, adjusted.config.android?.versionCode]).toEqual([1, 42]);
    expect(() => introspect({ BUILD_NUMBER: '1.2' })).toThrow('BUILD_NUMBER must be a whole number');
  });

  test('iOS allows plain HTTP only when asked to', () => {
    const allowed = adjusted.infoPlist;
    expect(infoPlist.NSAppTransportSecurity).toMatchObject({ NSAllowsArbitraryLoads: false });
    expect(allowed.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  });
} else {
  const permissions = (node?: string): unknown[] =>
    manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === node)
      .map(({ $ }) => $['android:name']?.replace('android.permission.', ''))
      .sort();

  test('Android asks for the camera, the position and the network, and blocks what libraries would add', () => {
    expect(permissions()).toEqual(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'CAMERA', 'INTERNET']);
    expect(permissions('remove')).toEqual(
      expect.arrayContaining([
        'READ_MEDIA_IMAGES',
        'READ_MEDIA_VIDEO',
        'RECORD_AUDIO',
        'SYSTEM_ALERT_WINDOW',
      ]),
    );
  });

  test('Android makes no backup, and hands the return from sign-in to the app', () => {
    expect(manifest.application[0]?.$['android:allowBackup']).toBe('false');
    expect(JSON.stringify(manifest.application)).toContain(`"android:scheme":"${SCHEME}"`);
  });

  test('Android keeps the activity when the text or display size changes', () => {
    const handled = /"android:configChanges":"(.*?)"/.exec(JSON.stringify(manifest.application))?.[1];
    expect(handled?.split('|')).toEqual(expect.arrayContaining(['fontScale', 'density', 'uiMode', 'locale']));
  });

  test('Android builds the camera from source, which alone leaves the barcode scanner out', () => {
    const { configuration } = runJson('expo/bin/autolinking', ['resolve', '--platform', 'android']);
    expect(configuration).toEqual({ buildFromSource: ['expo-camera'] });
  });

  test('Android allows plain HTTP only when asked to', () => {
    const allowed = adjusted.manifest;
    expect(manifest.application[0]?.$['android:usesCleartextTraffic']).toBe('false');
    expect(allowed.application[0]?.$['android:usesCleartextTraffic']).toBe('true');
  });
}
