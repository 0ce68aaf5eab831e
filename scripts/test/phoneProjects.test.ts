// What can be checked of android/ and ios/ without their toolchains.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { test } from 'node:test';
import { LANGUAGES } from '@congress/core/people';
import { filesIn, inRoot, readJson } from '../lib/project.mjs';

const ANDROID = 'app/android/app/src/main';
const IOS = 'app/ios/ConferenceCongress';

const read = (path: string) => readFileSync(inRoot(path), 'utf8');
const matches = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(match => match[1]!);
function assertAllExist(paths: string[]) {
  assert.notEqual(paths.length, 0);
  assert.deepEqual(
    paths.filter(path => !existsSync(inRoot(path))),
    [],
  );
}

const manifest = read(`${ANDROID}/AndroidManifest.xml`);
const infoPlist = read(`${IOS}/Info.plist`);
const xcodeProject = read(`${IOS}.xcodeproj/project.pbxproj`);
const phoneCode = filesIn('app/src')
  .filter((path: string) => /(?<!\.web)\.tsx?$/.test(path))
  .map(read)
  .join('\n');

const libraries = Object.keys(readJson('app/package.json').dependencies)
  .map(name => ({
    name,
    folder: ['app/node_modules', 'node_modules']
      .map(parent => join(parent, name))
      .find(folder => existsSync(inRoot(folder)))!,
  }))
  .filter(({ name }) => name !== 'react-native')
  .map(({ name, folder }) => ({
    name,
    folder,
    hasPod: readdirSync(inRoot(folder)).some(file => file.endsWith('.podspec')),
    gradleFiles: existsSync(inRoot(folder, 'android'))
      ? readdirSync(inRoot(folder, 'android'))
          .filter(file => /\.gradle(\.kts)?$/.test(file))
          .map(file => join(folder, 'android', file))
      : [],
  }));

test('every path in the Gradle files exists, and so does the wrapper', () => {
  assertAllExist([
    ...['app/android/settings.gradle', 'app/android/app/build.gradle'].flatMap(
      file =>
        matches(read(file), /(?:file|includeBuild)\("(.+?)"\)/g).map(path =>
          join(dirname(file), path),
        ),
    ),
    'app/android/gradlew',
    'app/android/gradle/wrapper/gradle-wrapper.jar',
  ]);
});

test('every Android resource that is referred to is defined', () => {
  const files = filesIn(`${ANDROID}/res`).filter((path: string) =>
    path.endsWith('.xml'),
  );
  const xml = files.map(read).join('\n');
  const defined = [
    ...files.map(
      (path: string) =>
        `${basename(dirname(path)).split('-')[0]}/${basename(path, '.xml')}`,
    ),
    ...[...xml.matchAll(/<(color|string|style) name="(\w+)"/g)].map(
      ([, kind, name]) => `${kind}/${name}`,
    ),
  ];
  const used = [
    // AppCompat defines those that start with abc_.
    ...matches(manifest + xml, /[">]@(\w+\/(?!abc_)\w+)/g),
    ...matches(phoneCode, /smallIcon: '(\w+)'/g).map(
      name => `drawable/${name}`,
    ),
  ];
  assert.deepEqual(
    used.filter(name => !defined.includes(name)),
    [],
  );
});

test('every file and object that the Xcode project names exists', () => {
  assertAllExist(
    matches(
      xcodeProject,
      /path = "?((?:ConferenceCongress|\.\.)\/.+?)"?;/g,
    ).map(path => join('app/ios', path)),
  );
  const defined = matches(xcodeProject, /^\t\t([\dA-F]{24})\b.* = {/gm);
  assert.equal(new Set(defined).size, defined.length);
  assert.deepEqual(
    new Set(matches(xcodeProject, /\b([\dA-F]{24})\b/g)),
    new Set(defined),
  );
});

test('autolinking lists each native library for the systems it supports', () => {
  const { dependencies } = JSON.parse(
    execFileSync(
      process.execPath,
      [inRoot('node_modules/react-native/cli.js'), 'config'],
      {
        cwd: inRoot('app'),
        encoding: 'utf8',
      },
    ),
  );
  for (const { name, hasPod, gradleFiles } of libraries) {
    const { ios, android } = dependencies[name]?.platforms ?? {};
    assert.deepEqual(
      { name, ios: Boolean(ios), android: Boolean(android?.packageInstance) },
      { name, ios: hasPod, android: gradleFiles.length > 0 },
    );
  }
});

test('no native library calls jcenter(), which Gradle 9 lacks', () => {
  const files = libraries.flatMap(library => library.gradleFiles);
  assertAllExist(files);
  assert.deepEqual(
    files.filter(file => /^[^/\n]*jcenter\(\)/m.test(read(file))),
    [],
  );
});

test('the installed libraries hold our patches', () => {
  for (const patch of filesIn('patches')) {
    for (const change of read(patch)
      .split(/^\+\+\+ b\//m)
      .slice(1)) {
      const [path] = change.split('\n');
      const lost = matches(change, /^\+(.*)$/gm).filter(
        line => !read(path!).includes(line),
      );
      assert.deepEqual(lost, [], `${patch} isn't applied`);
    }
  }
});

const NEEDS: Record<string, { android?: string[]; ios?: string[] }> = {
  'react-native-vision-camera': {
    android: ['CAMERA'],
    ios: ['NSCameraUsageDescription'],
  },
  'react-native-calendar-events': {
    android: ['READ_CALENDAR', 'WRITE_CALENDAR'],
    ios: [
      'NSCalendarsUsageDescription',
      'NSCalendarsFullAccessUsageDescription',
    ],
  },
  '@notifee/react-native': {
    android: ['POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM'],
  },
  'react-native-image-picker': { ios: ['NSPhotoLibraryUsageDescription'] },
  'react-native-share': { ios: ['NSPhotoLibraryAddUsageDescription'] },
};

test('each permission that the code or its libraries ask for is declared', () => {
  const needs = libraries.flatMap(({ name }) => NEEDS[name] ?? []);
  const declared = [
    ...matches(manifest, /"android\.permission\.(\w+)" \/>/g),
    ...matches(infoPlist, /<key>(\w+)<\/key>\s*<string>[^<]/g),
    ...matches(
      read('app/ios/Podfile').match(/setup_permissions.*/)![0],
      /'(\w+)'/g,
    ).map(handler => `${handler.toUpperCase()} handler`),
  ];
  const asked = [
    ...needs.flatMap(({ android = [], ios = [] }) => [...android, ...ios]),
    ...matches(phoneCode, /PERMISSIONS\.(?:ANDROID\.|(?!IOS))(\w+)/g),
    ...matches(phoneCode, /PERMISSIONS\.IOS\.(\w+)/g).map(
      name => `${name.replaceAll('_', '')} handler`,
    ),
  ];
  assert.deepEqual(
    asked.filter(name => !declared.includes(name)),
    [],
  );
});

test('each usage text has its own wording in every language', () => {
  const tables = LANGUAGES.map(language =>
    read(`${IOS}/${language}.lproj/InfoPlist.strings`),
  );
  for (const key of matches(infoPlist, /<key>(\w+UsageDescription)</g)) {
    const texts = tables.flatMap(table =>
      matches(table, RegExp(`^"${key}" = "(.+)";$`, 'gm')),
    );
    assert.equal(new Set(texts).size, LANGUAGES.length, key);
  }
});

test('both projects bundle the fonts that the styles name', () => {
  const faces = [...new Set(matches(phoneCode, /'Roboto-(\w+)'/g))];
  assertAllExist(
    faces.map(face => `${ANDROID}/assets/fonts/Roboto-${face}.ttf`),
  );
  for (const face of faces) {
    assert.match(infoPlist, RegExp(`<string>Roboto_\\d+${face}\\.ttf<`));
    assert.match(
      xcodeProject,
      RegExp(`Roboto_\\d+${face}\\.ttf in Resources \\*/,`),
    );
  }
});

test('both projects agree with the app on its component, link scheme and version', () => {
  const [component] = matches(
    read(`${IOS}/AppDelegate.swift`),
    /withModuleName: "(\w+)"/g,
  );
  assert.match(
    read(`${ANDROID}/java/org/conferencecongress/app/MainActivity.kt`),
    RegExp(`= "${component}"`),
  );
  assert.equal(readJson('app/app.json').name, component);

  const [scheme] = matches(manifest, /android:scheme="(\w+)"/g);
  assert.ok(infoPlist.includes(`<string>${scheme}</string>`));
  assert.ok(phoneCode.includes(`${scheme}://`));
  assert.deepEqual(
    new Set(matches(xcodeProject, /MARKETING_VERSION = (.+);/g)),
    new Set([readJson('app/package.json').version]),
  );
});
