import range from 'lodash/range';

const COLUMNS = 5;
const MOST_COLUMNS_IN_VIEW = 6;
export const SEAT_GAP = 6;
/** A seat's marks stand in this. */
const ROW_GAP = 8;

type Bench = {
  seats: number;
  width: number;
  seatHeight: number;
  /** Grows downward to this many rows before it adds columns. */
  mostRows?: number;
  /** Shows whole seats only. */
  isPaged?: boolean;
};

/** Two rows of five. Further seats add columns, so that nobody changes row. */
export function benchLayout({
  seats,
  width,
  seatHeight,
  mostRows,
  isPaged,
}: Bench) {
  const columns = Math.max(COLUMNS, Math.ceil(seats / (mostRows ?? 2)));
  const rows = Math.max(2, Math.ceil(seats / columns));
  const scrolls = columns > MOST_COLUMNS_IN_VIEW;
  // Half a seat in view shows that there are more.
  const inView = scrolls ? COLUMNS + (isPaged ? 0 : 0.5) : columns;
  const pitch = (width + SEAT_GAP) / inView;
  const perRow = mostRows ? columns : COLUMNS;

  const frames = Array.from({ length: columns * rows }, (_, seat) => {
    const extra = seat - rows * perRow;
    const column = extra < 0 ? seat % perRow : COLUMNS + Math.floor(extra / 2);
    const row = extra < 0 ? Math.floor(seat / perRow) : extra % 2;
    return {
      left: column * pitch,
      top: row * (seatHeight + ROW_GAP),
      width: pitch - SEAT_GAP,
      height: seatHeight,
    };
  });
  return {
    frames,
    scrolls,
    /** Where each screenful begins. */
    pages: range(0, columns, COLUMNS).map(
      column => Math.min(column, columns - COLUMNS) * pitch,
    ),
    width: columns * pitch - SEAT_GAP,
    height: rows * (seatHeight + ROW_GAP) - ROW_GAP,
  };
}
