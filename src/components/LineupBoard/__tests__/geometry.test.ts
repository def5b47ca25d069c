import { visiblePart, zoneAt } from '../dropZones';
import { benchLayout } from '../seating';

const slot = { key: 'slot', x: 0, y: 0, width: 100, height: 50, reach: 28 };
const button = { key: 'button', x: 0, y: 70, width: 100, height: 50, reach: 4 };

test.each([
  [50, 25, 'slot'],
  [50, 64, 'slot'],
  [50, 67, 'button'],
  [120, 25, 'slot'],
  [110, 100, undefined],
])('a drop at %i, %i goes to the nearest zone in reach: %s', (x, y, key) => {
  expect(zoneAt([slot, button], x, y)?.key).toBe(key);
});

test('a seat is a target only where its bench shows it', () => {
  expect(visiblePart(slot, { x: 60, width: 300 })).toEqual({
    x: 60,
    y: 0,
    width: 40,
    height: 50,
  });
  expect(visiblePart(slot, { x: 100, width: 300 })).toBeUndefined();
});

test('the bench takes a sixth column before it scrolls, and nobody changes row', () => {
  const [ten, twelve, thirteen] = [10, 12, 13].map(seats =>
    benchLayout({ seats, width: 340, seatHeight: 44 }),
  );
  const rows = ({ frames }) => frames.slice(0, 10).map(({ top }) => top);

  expect([ten.scrolls, twelve.scrolls, thirteen.scrolls]).toEqual([
    false,
    false,
    true,
  ]);
  expect(twelve.frames[0].width).toBeGreaterThanOrEqual(44);
  expect([rows(twelve), rows(thirteen)]).toEqual([rows(ten), rows(ten)]);
});
