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
