// Checks what check-phone-build has generated in OUTPUT_DIRECTORY.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';

const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|e2e|server|tests)\/|\/node_modules\/(@testing-library|react-dom|react-native-web)\//;

function resolveOutputPath(path) {
  return join(process.env.OUTPUT_DIRECTORY, path);
}

function readOutputFile(path) {
  return readFileSync(resolveOutputPath(path), 'utf8');
}

function readBundleFile(platform, extension) {
  const directory = `bundles/_expo/static/js/${platform}`;
  const fileNames = readdirSync(resolveOutputPath(directory));
  const fileName = fileNames.find((name) => name.endsWith(extension));
  return readOutputFile(join(directory, fileName));
}

function findCaptures(text, pattern) {
  return Array.from(text.matchAll(pattern), ([, capture]) => capture);
}

function runPackageCommand(commandArguments, env) {
  const options = { encoding: 'utf8', stdio: 'pipe', env: { ...process.env, ...env } };
  return execFileSync('npx', commandArguments, options);
}

function isMlKitLinked(platform) {
  const command = ['expo-modules-autolinking', 'react-native-config', '--json', '-p', platform];
  const { dependencies } = JSON.parse(runPackageCommand(command));
  return 'react-native-vision-camera-barcode-scanner' in dependencies;
}

for (const platform of ['android', 'ios']) {
  describe(`${platform} bundle`, () => {
    const { sources } = JSON.parse(readBundleFile(platform, '.map'));

    test('holds the native adapters', () => {
      assert.ok(sources.includes('/services/device/native/createNativeAdapters.ts'));
    });

    test('holds no development, test, server or browser code', () => {
      const developmentSources = sources.filter((path) => DEVELOPMENT_SOURCE_PATTERN.test(path));
      assert.deepEqual(developmentSources, []);
    });

    test('holds the API address', () => {
      assert.ok(readBundleFile(platform, '.hbc').includes(process.env.EXPO_PUBLIC_API_URL));
    });
  });
}

describe('the release bundling that Gradle and Xcode run', () => {
  const command = ['expo', 'export:embed', '--platform', 'android', '--dev', 'false'];
  const outputArguments = ['--bundle-output', resolveOutputPath('index.android.bundle')];

  for (const apiUrl of ['', 'http://api.example.com']) {
    test(`fails when EXPO_PUBLIC_API_URL is "${apiUrl}"`, () => {
      // Gradle and Xcode start the command without NODE_ENV.
      const env = { EXPO_PUBLIC_API_URL: apiUrl, NODE_ENV: undefined };
      assert.throws(
        () => runPackageCommand([...command, ...outputArguments], env),
        /must be an https:\/\/ URL/,
      );
    });
  }
});

describe('Android project', () => {
  const manifest = readOutputFile('android/app/src/main/AndroidManifest.xml');

  test('has the application id', () => {
    assert.match(readOutputFile('android/app/build.gradle'), /applicationId 'com\.awning\.app'/);
  });

  test('has an adaptive icon with a monochrome layer', () => {
    const icon = readOutputFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml');
    const layerNames = findCaptures(icon, /<(\w+) android:drawable/g);
    assert.deepEqual(layerNames, ['background', 'foreground', 'monochrome']);
  });

  test('opens awning:// links', () => {
    assert.match(manifest, /<data android:scheme="awning"\/>/);
  });

  test('has the camera as its only runtime permission', () => {
    const permissions = findCaptures(manifest, /\.permission\.(\w+)"(?! tools:node="remove")/g);
    assert.deepEqual(permissions, ['CAMERA', 'INTERNET', 'VIBRATE']);
  });

  test('disables backups', () => {
    assert.match(manifest, /android:allowBackup="false"/);
  });

  test('excludes credentials from a transfer to another phone', () => {
    assert.match(manifest, /android:dataExtractionRules="@xml\/secure_store_/);
  });

  test('allows no cleartext HTTP', () => {
    assert.doesNotMatch(manifest, /usesCleartextTraffic|networkSecurityConfig/);
  });

  test('links ML Kit', () => {
    assert.equal(isMlKitLinked('android'), true);
  });

  test("removes ML Kit's usage upload", () => {
    assert.match(manifest, /TransportBackendDiscovery" tools:node="remove"/);
  });
});

describe('iOS project', () => {
  const infoPlist = readOutputFile('ios/Awning/Info.plist');
  const xcodeProject = readOutputFile('ios/Awning.xcodeproj/project.pbxproj');

  test('has the bundle identifier', () => {
    assert.match(xcodeProject, /PRODUCT_BUNDLE_IDENTIFIER = "com\.awning\.app"/);
  });

  test('has an icon', () => {
    const iconSet = readOutputFile('ios/Awning/Images.xcassets/AppIcon.appiconset/Contents.json');
    assert.match(iconSet, /App-Icon-1024x1024/);
  });

  test('opens awning:// links', () => {
    assert.match(infoPlist, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>awning</);
  });

  test("declares only the camera and the development client's local network access", () => {
    const permissions = findCaptures(infoPlist, /NS(\w+)UsageDescription/g);
    assert.deepEqual(permissions, ['Camera', 'LocalNetwork']);
  });

  test('has the build phase that removes local network access from a release', () => {
    assert.match(xcodeProject, /Delete :NSLocalNetworkUsageDescription/);
  });

  test('allows no cleartext HTTP', () => {
    assert.deepEqual(findCaptures(infoPlist, /(NS\w*Allows\w+)<\/key>\s*<true/g), []);
  });

  test('does not link ML Kit', () => {
    assert.equal(isMlKitLinked('ios'), false);
  });
});
