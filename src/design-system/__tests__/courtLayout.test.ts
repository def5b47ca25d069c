import fc from 'fast-check';
import { courtLayout, lineInset } from '../sports/courtLayout';

const overlap = (a, b) =>
  Math.abs(a.left - b.left) < a.width && Math.abs(a.top - b.top) < a.height;

test('on any court the five tokens fit a thumb, stay inside the touchlines and never overlap', () => {
  const courts = fc.record({
    width: fc.integer({ min: 280, max: 1300 }),
    height: fc.integer({ min: 146, max: 1000 }),
  });
  fc.assert(
    fc.property(courts, court => {
      const boxes = Object.values(courtLayout(court));
      const line = lineInset(court) + 4;
      for (const box of boxes) {
        expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(44);
        expect(
          Math.min(
            box.left - line,
            box.top,
            court.width - line - box.left - box.width,
            court.height - box.top - box.height,
          ),
        ).toBeGreaterThanOrEqual(0);
        expect(boxes.filter(other => overlap(box, other))).toEqual([box]);
      }
    }),
    { seed: 5, numRuns: 300 },
  );
});
