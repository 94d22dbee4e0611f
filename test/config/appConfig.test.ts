import { readFileSync } from 'node:fs';
import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';
import { describe, expect, test } from 'vitest';

import { expoJson } from './expoJson';

interface NativeFiles {
  ios: { infoPlist: InfoPlist; entitlements: object };
  android: {
    manifest: AndroidConfig.Manifest.AndroidManifest;
    gradleProperties: AndroidConfig.Properties.PropertiesItem[];
    colors: AndroidConfig.Resources.ResourceXML;
    colorsNight: AndroidConfig.Resources.ResourceXML;
  };
}

const config = await expoJson<ExpoConfig>('expo config --type introspect');
const { ios, android }: NativeFiles = config._internal?.modResults ?? {};
const { manifest } = android.manifest;
const application = manifest.application?.[0];

function permissions(kind: 'asked' | 'removed') {
  return (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === (kind === 'removed'))
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

function pngHeader(path = '') {
  const bytes = readFileSync(path);
  return { width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20), alpha: bytes[25] === 6 };
}

describe('identity', () => {
  test('is Bunting in both stores, and opens bunting: links', () => {
    expect(ios.infoPlist.CFBundleDisplayName).toBe('Bunting');
    expect(config.ios?.bundleIdentifier).toBe('app.bunting.planner');
    expect(config.android?.package).toBe('app.bunting.planner');
    expect(ios.infoPlist.CFBundleURLTypes?.[0]?.CFBundleURLSchemes).toContain('bunting');
    const links = application?.activity?.[0]?.['intent-filter']?.flatMap(({ data }) => data ?? []);
    expect(links).toEqual([{ $: { 'android:scheme': 'bunting' } }]);
  });

  test('follows light and dark from the splash on', () => {
    const splash = (colour: string) => ({ $: { name: 'splashscreen_background' }, _: colour });
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
    expect(android.colors.resources.color).toContainEqual(splash('#F9F5EE'));
    expect(android.colorsNight.resources.color).toContainEqual(splash('#12161C'));
  });

  test('has an opaque store icon, clear adaptive layers and a favicon', () => {
    const full = { width: 1024, height: 1024 };
    const layers = config.android?.adaptiveIcon;
    expect(pngHeader(config.icon)).toEqual({ ...full, alpha: false });
    expect(pngHeader(layers?.foregroundImage)).toEqual({ ...full, alpha: true });
    expect(pngHeader(layers?.monochromeImage)).toEqual({ ...full, alpha: true });
    expect(pngHeader(config.web?.favicon)).toMatchObject({ width: 192, height: 192 });
  });
});

describe('platform settings', () => {
  test('supports tablets, a single-page web build, typed routes and React Compiler', () => {
    expect(config).toMatchObject({
      ios: { supportsTablet: true },
      web: { output: 'single' },
      experiments: { typedRoutes: true, reactCompiler: true },
    });
  });

  test('declares the WhatsApp scheme on both platforms', () => {
    expect(ios.infoPlist.LSApplicationQueriesSchemes).toEqual(['whatsapp']);
    expect(manifest.queries.flatMap(({ intent }) => intent ?? [])).toContainEqual({
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': 'whatsapp' } }],
    });
  });

  test("raises Android's database limit", () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '50',
    });
  });

  test('leaves predictive back off', () => {
    expect(application?.$['android:enableOnBackInvokedCallback']).toBe('false');
  });
});

describe('privacy', () => {
  test('Android asks for nothing that prompts, and drops what libraries add', () => {
    expect(permissions('asked')).toEqual(['INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE']);
    expect(permissions('removed')).toEqual([
      'CAMERA',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  // Bunting never opens the camera, but the picker links that code, so its text must be there.
  test("iOS carries only the photo picker's usage texts", () => {
    const texts = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(texts.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  });

  test('nothing runs in the background or takes push', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
    expect(ios.entitlements).toEqual({});
    expect(application?.service ?? []).toEqual([]);
  });

  test("Android's cloud backup is off", () => {
    expect(application?.$['android:allowBackup']).toBe('false');
  });
});
