import { faultsOf } from '../../scripts/checkBundles';

test('a bundle of the app and its libraries passes at the limit', () => {
  const files = [
    'index.js',
    'src/storage/device.ts',
    'node_modules/library/test/shared.web.js',
  ];
  expect(faultsOf({ files, bytes: 5_000_000 })).toEqual([]);
});

test('a bundle over the limit says by how much', () => {
  expect(faultsOf({ files: [], bytes: 5_001_200 })).toEqual([
    'is 1,200 bytes too large',
  ]);
});

test.each([
  'dev/demo/season.ts',
  'test/builders.ts',
  'e2e/support/app.ts',
  'bench/support/measure.ts',
  'web/mount.ts',
  'src/engine/__tests__/fixtures.ts',
  'src/platform/files.web.ts',
])('a bundle that holds %s fails', file => {
  expect(faultsOf({ files: [file], bytes: 1 })).toEqual([`holds ${file}`]);
});
