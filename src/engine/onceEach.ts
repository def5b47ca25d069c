import memoize from 'lodash/memoize';

/** Remembers its result for as long as the record lives. Records are never changed in place. */
export function onceEach<Item extends object, Result>(
  compute: (item: Item) => Result,
) {
  const remembering = memoize(compute);
  remembering.cache = new WeakMap();
  return remembering;
}
