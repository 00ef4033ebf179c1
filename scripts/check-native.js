// Checks what can be checked of the phone builds without Xcode or the Android SDK: that both
// bundles export without test code, and that the native projects ask for no needless permission.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { EXPO_ENV, ROOT } from './support/run.js';
import { makeScratch } from './support/scratch.js';

const frontend = path.join(ROOT, 'frontend');
const expoCli = createRequire(path.join(frontend, 'package.json')).resolve('expo/bin/cli');

const STAND_IN = 'api/standIn/';
const API_CLIENT = 'api/client.js';

// Only the two location permissions are put to the user. Android grants the rest at install.
const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'INTERNET',
  'VIBRATE',
];
const IOS_PERMISSIONS = ['NSLocationWhenInUseUsageDescription'];

const SAMPLE_SETTINGS = {
  GOOGLE_MAPS_ANDROID_KEY: 'sample-android-key',
  GOOGLE_MAPS_IOS_KEY: 'sample-ios-key',
  LINK_HOST: 'fees.example.com',
};

const read = (...parts) => fs.readFileSync(path.join(...parts), 'utf8');

function expo(cwd, args, settings = {}) {
  const env = { ...process.env, ...EXPO_ENV, ...settings };
  return execFileSync(process.execPath, [expoCli, ...args], {
    cwd,
    env,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function checkBundles(output) {
  console.log('Exporting the iOS and Android bundles…');
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  expo(frontend, [
    'export',
    ...platforms,
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    output,
  ]);
  // Otherwise a renamed folder would pass as one that was left out.
  assert.ok(fs.existsSync(path.join(frontend, STAND_IN)), `frontend/${STAND_IN} has moved`);

  const { fileMetadata } = JSON.parse(read(output, 'metadata.json'));
  for (const platform of ['ios', 'android']) {
    const { sources } = JSON.parse(read(output, `${fileMetadata[platform].bundle}.map`));
    const holds = (part) => sources.some((source) => source.includes(`frontend/${part}`));
    assert.ok(holds(API_CLIENT), `The ${platform} source map does not list the app's own files`);
    assert.ok(!holds(STAND_IN), `The API stand-in is in the ${platform} bundle`);
    console.log(`${platform}: ${sources.length} modules, none from the API stand-in`);
  }
}

/** Prebuild rewrites package.json and adds folders, so it is given a copy of the app. */
function prebuildCopy(project) {
  console.log('Generating the native projects…');
  for (const entry of ['package.json', 'app.config.js', 'assets', 'theme']) {
    fs.cpSync(path.join(frontend, entry), path.join(project, entry), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'), 'junction');
  expo(project, ['prebuild', '--no-install'], SAMPLE_SETTINGS);
}

const permissionsIn = (manifest) =>
  (manifest.replace(/<!--[^]*?-->/g, '').match(/<uses-permission[^>]*>/g) ?? []).map((tag) => ({
    name: tag.match(/android:name="(?:android\.permission\.)?([^"]+)"/)[1],
    removed: tag.includes('tools:node="remove"'),
  }));

/** Gradle merges each native library's manifest into the app's. */
function libraryManifests() {
  const linked = (command) =>
    JSON.parse(
      execFileSync(
        process.execPath,
        [path.join(expoCli, '../autolinking'), command, '--platform', 'android', '--json'],
        { cwd: frontend, encoding: 'utf8' },
      ),
    );
  const folders = [
    ...linked('resolve').modules.flatMap(({ projects = [] }) => projects),
    ...Object.values(linked('react-native-config').dependencies).map((d) => d.platforms.android),
  ].map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'));
  return folders.filter(fs.existsSync).map((file) => read(file));
}

function checkAndroid(project) {
  const manifest = read(project, 'android/app/src/main/AndroidManifest.xml');
  const declared = [manifest, ...libraryManifests()].flatMap(permissionsIn);
  const removed = declared.filter((entry) => entry.removed).map(({ name }) => name);
  const asked = new Set(declared.map(({ name }) => name).filter((name) => !removed.includes(name)));
  assert.deepEqual([...asked].sort(), ANDROID_PERMISSIONS);
  for (const expected of [
    'android:scheme="feeguide"',
    `android:host="${SAMPLE_SETTINGS.LINK_HOST}"`,
    SAMPLE_SETTINGS.GOOGLE_MAPS_ANDROID_KEY,
  ]) {
    assert.ok(manifest.includes(expected), `AndroidManifest.xml lacks ${expected}`);
  }
  console.log(`android asks for: ${ANDROID_PERMISSIONS.join(', ')}`);
}

function checkIos(project) {
  const app = (file) => read(project, 'ios/FeeGuide', file);
  assert.deepEqual(app('Info.plist').match(/\w+UsageDescription/g), IOS_PERMISSIONS);
  for (const [file, expected] of [
    ['Info.plist', '<string>feeguide</string>'],
    ['FeeGuide.entitlements', `applinks:${SAMPLE_SETTINGS.LINK_HOST}`],
    ['AppDelegate.swift', SAMPLE_SETTINGS.GOOGLE_MAPS_IOS_KEY],
  ]) {
    assert.ok(app(file).includes(expected), `${file} lacks ${expected}`);
  }
  console.log(`ios asks for: ${IOS_PERMISSIONS.join(', ')}`);
}

const { folder } = makeScratch('native');
const project = path.join(folder, 'project');
prebuildCopy(project);
checkAndroid(project);
checkIos(project);
checkBundles(path.join(folder, 'bundles'));
