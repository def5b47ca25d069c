import fc from 'fast-check';
import { fileSlug } from '../fileName';

test.each([
  ['Atlético Norte', 'atletico-norte'],
  ['Unión Sur A/B', 'union-sur-a-b'],
  ['../Iñaki <B>', 'inaki-b'],
  ['Łódź Straße', 'lodz-strasse'],
  ['Динамо', 'team'],
])('%s is %s in a file name', (name, slug) => {
  expect(fileSlug(name)).toBe(slug);
});

test('any text gives a short piece of plain ASCII', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 90 }), text => {
      expect(fileSlug(text)).toMatch(/^[a-z\d][a-z\d-]{0,39}$/);
    }),
    { seed: 1 },
  );
});
