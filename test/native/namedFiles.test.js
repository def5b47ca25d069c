import fs from 'node:fs';
import path from 'node:path';
import { captures, filesUnder, inProject, read } from './project';

const missing = files => files.filter(file => !fs.existsSync(inProject(file)));

describe('the Xcode project', () => {
  const project = read('ios/Rombo.xcodeproj/project.pbxproj');
  const objects = new Map(
    [...project.matchAll(/^\t\t(\w{24}) .*?= \{(.*\};$|[^]*?^\t\t\};)/gm)].map(
      ([, id, body]) => [id, body],
    ),
  );

  /** The files under a group, less those that the build or `pod install` writes. */
  function filesOf(id, folder) {
    const body = objects.get(id);
    const [name = ''] = captures(body, /\bpath = "?(.*?)"?;/g);
    const [children] = captures(body, /children = \(([^]*?)\);/g);
    const place = path.join(folder, name);
    if (name === 'Pods' || body.includes('BUILT_PRODUCTS_DIR')) {
      return [];
    }
    return children === undefined
      ? [place]
      : captures(children, /(\w{24}) /g).flatMap(each => filesOf(each, place));
  }
  const files = filesOf(captures(project, /mainGroup = (\w+)/g)[0], 'ios');

  test('names only files that exist', () => {
    const inSettings = captures(
      project,
      /(?:INFOPLIST_FILE|_ENTITLEMENTS|_BRIDGING_HEADER) = "?(.*?)"?;/g,
    ).map(file => `ios/${file}`);
    expect(files).toContain('assets/fonts/Barlow-Bold.ttf');
    expect(inSettings).toContain('ios/Rombo/Info.plist');
    expect(missing([...files, ...inSettings])).toEqual([]);
  });

  test('compiles every source file, and builds no file that it has not placed', () => {
    const built = phase =>
      captures(project, new RegExp(`/\\* (\\S+) in ${phase} \\*/,`, 'g'));
    const namesOf = paths => paths.map(file => path.basename(file)).sort();
    expect(built('Sources').sort()).toEqual(
      namesOf(filesUnder('ios/Rombo', /\.(swift|mm?)$/)),
    );
    expect(namesOf(files)).toEqual(
      expect.arrayContaining([...built('Sources'), ...built('Resources')]),
    );
  });
});

describe('the Android project', () => {
  test('names only files and folders that exist in its Gradle scripts', () => {
    const named = [
      'android/settings.gradle',
      'android/build.gradle',
      'android/app/build.gradle',
    ].flatMap(script =>
      captures(
        read(script),
        /["'](\.\.?\/[^"']*|[\w/-]+\.(?:pro|keystore|gradle|json))["']/g,
      ).map(file => path.join(path.dirname(script), file)),
    );
    const wrapper = captures(
      read('android/gradlew'),
      /\$APP_HOME\/([\w/-]+\.jar)/g,
    ).map(file => `android/${file}`);
    expect(named).toContain('assets');
    expect(wrapper).not.toEqual([]);
    expect(missing([...named, ...wrapper])).toEqual([]);
  });

  test('names only classes that exist in its manifest', () => {
    const [namespace] = captures(
      read('android/app/build.gradle'),
      /namespace "(.*)"/g,
    );
    const sources = captures(
      read('android/app/src/main/AndroidManifest.xml'),
      /android:name="(\.[\w.]+)"/g,
    ).map(
      name =>
        `android/app/src/main/java/${(namespace + name).replaceAll('.', '/')}.kt`,
    );
    expect(sources).not.toEqual([]);
    expect(missing(sources)).toEqual([]);
  });
});
