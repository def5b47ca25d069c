import { renderHook } from '@testing-library/react-native';
import { useFirstInView } from '../useFirstInView';

test.each([
  ['a row added at the top', 'xabcd', 'xacd'],
  ['a narrower filter', 'bdf', 'bdc'],
  ['fewer rows than are in view', 'd', 'd'],
])(
  '%s shows in the first rows, then in all, and no key is used twice',
  async (_, next, atFirst) => {
    const drawn = [];
    const { rerender } = await renderHook(
      rows => {
        const { data, keyExtractor } = useFirstInView(rows, 2, row => row);
        expect(new Set(data.map(keyExtractor)).size).toBe(data.length);
        drawn.push(data.join(''));
      },
      { initialProps: [...'abcd'] },
    );
    await rerender([...next]);
    expect(drawn).toEqual(['abcd', atFirst, next]);
  },
);

test('the rows on screen keep their keys when fewer of them fit', async () => {
  const rows = Array.from({ length: 60 }, (_, index) => `match ${index}`);
  const { result, rerender } = await renderHook(
    inView => rows.map(useFirstInView(rows, inView, row => row).keyExtractor),
    { initialProps: 9 },
  );
  const keys = result.current;
  await rerender(6);
  expect(result.current).toEqual(keys);
  expect(keys.slice(8, 10)).toEqual(['8', 'match 9']);
});
