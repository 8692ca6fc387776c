import {execSync} from 'node:child_process';
import path from 'node:path';

import spanish from '@/assets/locales/es.json';

/** The native settings, after every library's plugin and our own have run. */
function nativeConfig() {
  const json = execSync('npx expo config --type introspect --json', {
    cwd: path.resolve(__dirname, '../..'),
    env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
  });
  return JSON.parse(json)._internal.modResults;
}

const {ios, android} = nativeConfig();
const {manifest} = android.manifest;

describe('on iOS', () => {
  it.each([
    'NSMicrophoneUsageDescription',
    'NSFaceIDUsageDescription',
    'UIBackgroundModes',
  ])('declares no %s', key => {
    expect(ios.infoPlist).not.toHaveProperty(key);
  });

  it('has no push entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  it.each(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'])(
    'words %s in both languages',
    key => {
      expect(ios.infoPlist[key]).toMatch(/^Pasito uses/);
      expect(spanish.ios[key]).toMatch(/^Pasito usa/);
    },
  );
});

describe('on Android', () => {
  it('removes the microphone permission', () => {
    expect(manifest['uses-permission']).toContainEqual({
      $: {
        'android:name': 'android.permission.RECORD_AUDIO',
        'tools:node': 'remove',
      },
    });
  });

  it('adds no service for background audio', () => {
    expect(manifest.application[0]).not.toHaveProperty('service');
  });

  it('stays out of the cloud backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('has 256 MB for stored values', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });
});
