import { captures, read } from './project';

const MAIN = 'android/app/src/main';
const EVERYTHING = ['root', 'file', 'database', 'sharedpref', 'external'].map(
  domain => `exclude domain="${domain}" path="."`,
);
const DATABASE = 'include domain="database" path="."';

const rulesIn = xml => captures(xml, /<((?:in|ex)clude .*?) \/>/g);
const section = (xml, tag) => xml.split(tag)[1];

test('Android moves the data to a new phone, and keeps it out of the cloud on every version', () => {
  const manifest = read(MAIN, 'AndroidManifest.xml');
  expect(manifest).toContain('android:allowBackup="true"');
  expect(manifest).toContain('android:fullBackupContent="@xml/backup_rules"');
  expect(manifest).toContain(
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  );

  const from12 = read(MAIN, 'res/xml/data_extraction_rules.xml');
  expect(rulesIn(section(from12, 'cloud-backup'))).toEqual(EVERYTHING);
  expect(rulesIn(section(from12, 'device-transfer'))).toEqual([DATABASE]);
  expect(rulesIn(read(MAIN, 'res/xml-v28/backup_rules.xml'))).toEqual([
    `${DATABASE} requireFlags="deviceToDeviceTransfer"`,
  ]);
  expect(rulesIn(read(MAIN, 'res/xml/backup_rules.xml'))).toEqual(EVERYTHING);
});

test('iOS takes any exclusion from backups off the data whenever the app is left', () => {
  expect(read('ios/Rombo/SceneDelegate.swift')).toMatch(
    /func sceneWillResignActive.*applicationSupportDirectory.*isExcludedFromBackup = false/s,
  );
});
