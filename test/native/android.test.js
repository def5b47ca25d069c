import path from 'node:path';
import { displayName, name } from '../../app.json';
import { version } from '../../package.json';
import { darkColors, lightColors } from '../../src/design-system/tokens/colors';
import { fonts } from '../../src/design-system/tokens/typography';
import { LANGUAGES } from '../../src/domain/languages';
import { captures, filesUnder, inProject, read } from './project';

const MAIN = 'android/app/src/main';
const gradle = read('android/app/build.gradle');
const manifest = read(MAIN, 'AndroidManifest.xml');
const activity = read(MAIN, 'java/app/rombo/coach/MainActivity.kt');

test('has the name, id and version of the app', () => {
  expect(read(MAIN, 'res/values/strings.xml')).toContain(
    `"app_name">${displayName}<`,
  );
  expect(activity).toContain(`getMainComponentName(): String = "${name}"`);
  expect(gradle).toContain('applicationId "app.rombo.coach"');
  expect(gradle).toContain(`versionName "${version}"`);
});

test('declares every language', () => {
  const locales = read(MAIN, 'res/xml/locales_config.xml');
  expect(manifest).toContain('android:localeConfig="@xml/locales_config"');
  expect(captures(locales, /android:name="(.*?)"/g)).toEqual(LANGUAGES);
});

test('turns to any orientation without restarting', () => {
  expect(manifest).not.toContain('screenOrientation');
  expect(captures(manifest, /configChanges="(.*?)"/g)[0].split('|')).toEqual(
    expect.arrayContaining(['orientation', 'screenSize']),
  );
});

test('keeps the court unmirrored', () => {
  expect(manifest).toContain('android:supportsRtl="false"');
});

test('signs a release only with a key from outside the repository', () => {
  expect(captures(gradle, /signingConfig signingConfigs\.(\w+)/g)).toEqual([
    'release',
  ]);
  expect(captures(gradle, /Password = ([\w.]*)/g)).toEqual([
    'project.findProperty',
    'project.findProperty',
  ]);
});

test('sets the fragment factory before Android restores any screen', () => {
  expect(activity).toMatch(
    /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/,
  );
});

test('packages a file named after each font family', () => {
  const [assets] = captures(gradle, /assets\.srcDirs \+= \["(.*?)"/g);
  const folder = inProject('android/app', assets, 'fonts');
  expect(
    filesUnder(folder, /\.ttf$/)
      .map(file => path.parse(file).name)
      .sort(),
  ).toEqual(Object.values(fonts).sort());
});

test('has an adaptive icon with a monochrome layer', () => {
  const icon = read(MAIN, 'res/mipmap-anydpi-v26/ic_launcher.xml');
  expect(captures(icon, /<(\w+) android:drawable/g)).toEqual([
    'background',
    'foreground',
    'monochrome',
  ]);
});

test('defines every resource that it refers to', () => {
  const defined = filesUnder(`${MAIN}/res`, /\.\w+$/).flatMap(file => {
    const [kind] = path.basename(path.dirname(file)).split('-');
    return kind === 'values'
      ? [...read(file).matchAll(/<(\w+) name="(\w+)"/g)].map(
          ([, type, id]) => `${type}/${id}`,
        )
      : `${kind}/${path.parse(file).name}`;
  });
  // Names that start with abc_ are AppCompat's.
  const used = filesUnder(MAIN, /\.xml$/).flatMap(file =>
    captures(read(file), /@(\w+\/(?!abc_)\w+)/g),
  );
  expect(used).toContain('drawable/launch_mark');
  expect(used.filter(resource => !defined.includes(resource))).toEqual([]);
});

test.each([
  ['values', lightColors],
  ['values-night', darkColors],
])("takes the colours in %s from the app's theme", (folder, theme) => {
  const colors = [
    ...read(MAIN, 'res', folder, 'colors.xml').matchAll(/"(\w+)">(#\w+)/g),
  ].map(([, role, color]) => [role, color]);
  expect(colors).toContainEqual(['page', theme.page]);
  expect(theme).toMatchObject(Object.fromEntries(colors));
});
