// Checks as much of a release as needs no native SDK. Everything is built in a temporary directory.

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 7_000_000;
const FORBIDDEN_SOURCE = /^\/(dev|server|__tests__)\/|node_modules\/@?maplibre/;
const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets'];
const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  // expo-dev-client adds this key, with a build phase that removes it from a release.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  // Never requested. app.config.ts says why the key is required.
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** Metro caches inlined settings in TMPDIR. A real release must not reuse this check's API URL. */
const CACHE_DIRECTORY = path.join(tmpdir(), 'lorepike-release-cache');

function runExpo(...args: string[]): void {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  execFileSync('npx', ['expo', ...args], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: 'https://api.lorepike.test',
      TMPDIR: CACHE_DIRECTORY,
    },
  });
}

function checkBundle(platform: string, bundlePath: string): void {
  const { size } = statSync(bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode, ${sources.length} modules`,
  );

  // FORBIDDEN_SOURCE would match nothing if the format of these paths changed.
  assert(sources.includes('/src/App.tsx'), `The ${platform} source map lacks /src/App.tsx`);
  assert(
    forbiddenSources.length === 0,
    `The ${platform} bundle has ${forbiddenSources.join(', ')}`,
  );
  assert(
    size <= MAX_BUNDLE_BYTES,
    `The ${platform} bundle is ${size} bytes, over ${MAX_BUNDLE_BYTES}`,
  );
}

function checkExport(outputDirectory: string): void {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo('export', ...platformArgs, '--source-maps', '--output-dir', outputDirectory);
  const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  for (const platform of PLATFORMS) {
    checkBundle(platform, path.join(outputDirectory, metadata.fileMetadata[platform].bundle));
  }
}

/** Runs on a copy, because prebuild rewrites package.json. */
function checkPrebuild(projectDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo('prebuild', projectDirectory, '--no-install');

  const infoPlist = readFileSync(path.join(projectDirectory, 'ios/Lorepike/Info.plist'), 'utf8');
  assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g)?.sort(), IOS_USAGE_KEYS);
  console.log('prebuild: generated the iOS and Android projects');
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'lorepike-release-'));
try {
  checkPrebuild(path.join(temporaryDirectory, 'project'));
  checkExport(path.join(temporaryDirectory, 'export'));
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
