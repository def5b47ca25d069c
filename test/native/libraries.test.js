import { execSync } from 'node:child_process';
import fs from 'node:fs';
import { dependencies } from '../../package.json';
import { captures, filesUnder, inProject, read } from './project';

const linked = Object.values(
  JSON.parse(execSync('npx react-native config', { cwd: inProject() }))
    .dependencies,
);

/** Calls that Apple wants a reason for, by their category in a privacy manifest. */
const NEEDS_REASON = {
  DiskSpace: /NSFileSystem(Free)?Size|[vV]olume\w+Capacity/,
  FileTimestamp: /NSFile(Creation|Modification)Date/,
  SystemBootTime: /systemUptime|mach_absolute_time/,
  UserDefaults: /UserDefaults/,
  ActiveKeyboards: /activeInputModes/,
};

test.each(['android', 'ios'])('links every native library on %s', platform => {
  const native = Object.keys(dependencies).filter(name =>
    fs.existsSync(inProject('node_modules', name, 'android')),
  );
  expect(
    linked
      .filter(({ platforms }) => platforms[platform])
      .map(({ name }) => name),
  ).toEqual(native);
});

test('an Android release removes each permission that the app or a library declares', () => {
  const manifests = [
    ...linked.map(({ platforms }) => `${platforms.android.sourceDir}/src/main`),
    'android/app/src/main',
    'android/app/src/release',
  ]
    .map(folder => read(folder, 'AndroidManifest.xml'))
    .join('');
  const declared = captures(manifests, /<uses-permission[^>]*name="(.*?)"/g);
  const removed = captures(manifests, /name="(\S*)" tools:node="remove"/g);
  expect(declared).toContain('android.permission.INTERNET');
  expect(new Set(removed)).toEqual(new Set(declared));
});

test("the privacy manifest gives a reason for each of the libraries' calls that needs one", () => {
  const source = linked
    .flatMap(({ root }) => filesUnder(root, /\.(m|mm|swift)$/))
    .map(file => read(file))
    .join('');
  const called = Object.keys(NEEDS_REASON).filter(category =>
    NEEDS_REASON[category].test(source),
  );
  expect(called).toContain('DiskSpace');
  expect(
    captures(read('ios/Rombo/PrivacyInfo.xcprivacy'), /APICategory(\w+)/g),
  ).toEqual(expect.arrayContaining(called));
});

test('picker-select is patched so that it opens on iOS', () => {
  expect(
    read('node_modules/react-native-picker-select/src/index.js'),
  ).not.toContain('box-only');
});
