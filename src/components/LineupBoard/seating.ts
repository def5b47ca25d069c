const COLUMNS = 5;
const MOST_COLUMNS_IN_VIEW = 6;
const SEAT_GAP = 6;

type Bench = {
  seats: number;
  width: number;
  seatHeight: number;
  /** Grows downward instead of keeping to two rows. */
  wraps?: boolean;
};

/** Two rows of five. Further seats add columns, so that nobody changes row. */
export function benchLayout({ seats, width, seatHeight, wraps }: Bench) {
  const columns = wraps ? COLUMNS : Math.max(COLUMNS, Math.ceil(seats / 2));
  const rows = Math.max(2, Math.ceil(seats / columns));
  const scrolls = columns > MOST_COLUMNS_IN_VIEW;
  // Half a seat in view shows that there are more.
  const inView = scrolls ? COLUMNS + 0.5 : columns;
  const pitch = (width + SEAT_GAP) / inView;

  const frames = Array.from({ length: columns * rows }, (_, seat) => {
    const extra = wraps ? -1 : seat - 2 * COLUMNS;
    const column = extra < 0 ? seat % COLUMNS : COLUMNS + Math.floor(extra / 2);
    const row = extra < 0 ? Math.floor(seat / COLUMNS) : extra % 2;
    return {
      left: column * pitch,
      top: row * (seatHeight + SEAT_GAP),
      width: pitch - SEAT_GAP,
      height: seatHeight,
    };
  });
  return {
    frames,
    scrolls,
    width: columns * pitch - SEAT_GAP,
    height: rows * (seatHeight + SEAT_GAP) - SEAT_GAP,
  };
}
