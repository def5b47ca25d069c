import fs from 'node:fs';
import { displayName, name } from '../../app.json';
import { version } from '../../package.json';
import { darkColors, lightColors } from '../../src/design-system/tokens/colors';
import { fonts } from '../../src/design-system/tokens/typography';
import { LANGUAGES } from '../../src/domain/languages';
import { captures, inProject, plistStrings, read } from './project';

const CATALOG = 'ios/Rombo/Images.xcassets';
const project = read('ios/Rombo.xcodeproj/project.pbxproj');
const info = read('ios/Rombo/Info.plist');
const resources = captures(project, /\/\* (\S+) in Resources \*\/,/g);

const infoString = key => plistStrings(info, key)[0];
const contentsOf = set => JSON.parse(read(CATALOG, set, 'Contents.json'));

function picturesOf(set) {
  const RGB = 2;
  return contentsOf(set).images.map(({ filename }) => {
    const png = fs.readFileSync(inProject(CATALOG, set, filename));
    return { width: png.readUInt32BE(16), isOpaque: png[25] === RGB };
  });
}

test('has the name, id and version of the app', () => {
  expect(infoString('CFBundleDisplayName')).toBe(displayName);
  expect(read('ios/Rombo/SceneDelegate.swift')).toContain(
    `withModuleName: "${name}"`,
  );
  expect(captures(project, /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/g)).toEqual([
    'app.rombo.coach',
    'app.rombo.coach',
  ]);
  expect(captures(project, /MARKETING_VERSION = (.*);/g)).toEqual([
    version,
    version,
  ]);
});

test('declares every language', () => {
  const [regions] = captures(project, /knownRegions = \(([^)]*)/g);
  expect(plistStrings(info, 'CFBundleLocalizations')).toEqual(LANGUAGES);
  expect(regions.match(/[\w-]+/g)).toEqual(expect.arrayContaining(LANGUAGES));
});

test('turns to all four orientations', () => {
  expect(
    new Set(plistStrings(info, 'UISupportedInterfaceOrientations')).size,
  ).toBe(4);
});

test('takes its signing team from outside the repository', () => {
  expect(new Set(captures(project, /DEVELOPMENT_TEAM = (.*);/g))).toEqual(
    new Set(['"$(ROMBO_APPLE_TEAM)"']),
  );
});

test('registers and packages each font family', () => {
  const files = Object.values(fonts).map(family => `${family}.ttf`);
  const [folder] = captures(project, /name = Fonts;\s+path = (.*);/g);
  expect(plistStrings(info, 'UIAppFonts').sort()).toEqual(files.sort());
  expect(resources).toEqual(expect.arrayContaining(files));
  expect(fs.readdirSync(inProject('ios', folder))).toEqual(
    expect.arrayContaining(files),
  );
});

test('has an opaque icon of 1024 pixels', () => {
  expect(picturesOf('AppIcon.appiconset')).toEqual([
    { width: 1024, isOpaque: true },
  ]);
});

test("launches with the mark on each theme's page colour", () => {
  const { colors } = contentsOf(`${infoString('UIColorName')}.colorset`);
  const hexes = colors.map(({ color }) => {
    const { red, green, blue } = color.components;
    return `#${red}${green}${blue}`.replaceAll('0x', '');
  });
  expect(hexes).toEqual([lightColors.page, darkColors.page]);
  expect(picturesOf(`${infoString('UIImageName')}.imageset`)).toHaveLength(2);
});

test('describes no permission but the one that the App Store demands', () => {
  expect(captures(info, /<key>(\w+UsageDescription)</g)).toEqual([
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(infoString('NSPhotoLibraryUsageDescription')).not.toBe('');
});

test('packages a privacy manifest that collects and tracks nothing', () => {
  const privacy = read('ios/Rombo/PrivacyInfo.xcprivacy');
  expect(resources).toContain('PrivacyInfo.xcprivacy');
  expect(privacy).toMatch(/NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  expect(privacy).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
});

test('defines every object that the Xcode project refers to', () => {
  expect(new Set(captures(project, /\b([0-9A-F]{24})\b/g))).toEqual(
    new Set(captures(project, /^\t\t([0-9A-F]{24}) /gm)),
  );
});
