import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { MAX_STORAGE_BYTES } from '@/constants/limits';

import { dependencies } from '../../package.json';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'poshdeck-prebuild-'));

function readGeneratedFile(relativePath: string) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function readInfoPlist() {
  return readGeneratedFile('ios/Poshdeck/Info.plist').replace(/>\s+</g, '><');
}

async function readManifest(manifestPath: string) {
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

function readAndroidManifest() {
  return readManifest(path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'));
}

function readLibraryManifests() {
  const manifestPaths = Object.keys(dependencies)
    .map((name) => path.join(PROJECT_ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  return Promise.all(manifestPaths.map(readManifest));
}

// Prebuild edits package.json, so it runs on a copy.
beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync(process.execPath, [path.join(PROJECT_ROOT, 'node_modules/expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
  });
}, 600_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Info.plist', () => {
  it.each(['UIFileSharingEnabled', 'LSSupportsOpeningDocumentsInPlace'])('sets %s for custom help files', (key) => {
    expect(readInfoPlist()).toContain(`<key>${key}</key><true/>`);
  });

  it('explains Face ID and the local network in the app’s words, and asks for nothing else', () => {
    const descriptions = [...readInfoPlist().matchAll(/<key>(\w+UsageDescription)<\/key><string>(\w+)/g)];

    expect(Object.fromEntries(descriptions.map(([, key, firstWord]) => [key, firstWord]))).toEqual({
      NSFaceIDUsageDescription: 'Poshdeck',
      NSLocalNetworkUsageDescription: 'Poshdeck',
    });
  });

  it('registers the URL scheme', () => {
    expect(readInfoPlist()).toContain('<string>poshdeck</string>');
  });

  it('allows no unencrypted HTTP to the internet', () => {
    expect(readInfoPlist()).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
  });
});

describe('Android project', () => {
  it('requests only the permissions that the app uses, with those of its libraries merged in', async () => {
    const manifests = [await readAndroidManifest(), ...(await readLibraryManifests())];
    const entries = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []).map(({ $ }) => $);
    const permissions = new Set(entries.map((entry) => entry['android:name']));
    for (const entry of entries) if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);

    expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  it('turns off cloud backup', async () => {
    expect((await readAndroidManifest()).application?.[0]?.$['android:allowBackup']).toBe('false');
  });

  it('excludes secure storage from device transfer', async () => {
    expect((await readAndroidManifest()).application?.[0]?.$).toMatchObject({
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  it('uses the network security configuration that trusts user authorities', async () => {
    expect((await readAndroidManifest()).application?.[0]?.$).toMatchObject({
      'android:networkSecurityConfig': '@xml/network_security_config',
    });
    expect(readGeneratedFile('android/app/src/main/res/xml/network_security_config.xml')).toContain('src="user"');
  });

  it('permits unencrypted HTTP, which Metro needs, in the debug source sets only', () => {
    const sourceSets = readdirSync(path.join(projectDirectory, 'android/app/src'));

    const permittingSourceSets = sourceSets.filter((sourceSet) =>
      readGeneratedFile(`android/app/src/${sourceSet}/res/xml/network_security_config.xml`).includes(
        '<base-config cleartextTrafficPermitted="true">',
      ),
    );

    expect(permittingSourceSets).toEqual(['debug', 'debugOptimized']);
  });

  it('raises the AsyncStorage size to MAX_STORAGE_BYTES', () => {
    expect(readGeneratedFile('android/gradle.properties')).toContain(
      `AsyncStorage_db_size_in_MB=${MAX_STORAGE_BYTES / 2 ** 20}`,
    );
  });

  it('hides the app switcher’s picture', () => {
    expect(readGeneratedFile('android/app/src/main/java/app/poshdeck/MainActivity.kt')).toContain(
      'setRecentsScreenshotEnabled(false)',
    );
  });
});
