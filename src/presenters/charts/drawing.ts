/** Colours go by their role in the theme, so that a chart can be drawn light or dark. */
type Ink =
  | 'action'
  | 'actionTint'
  | 'blue'
  | 'card'
  | 'guest'
  | 'hairline'
  | 'ink'
  | 'inset'
  | 'redTint'
  | 'signal'
  | 'textSecond';

export type Shape = {
  /** SVG path data. */
  d: string;
  fill?: Ink;
  stroke?: Ink;
  strokeWidth?: number;
  dashes?: string;
};

export type Point = { x: number; y: number };

export type Label = Point & {
  text: string;
  anchor: 'start' | 'middle' | 'end';
};

/** A chart, ready for the screen and the PDF to draw alike. */
export type Drawing = {
  width: number;
  height: number;
  shapes: Shape[];
  labels: Label[];
};

export type Legend = { label: string; sample: Drawing }[];

export const LABEL_SIZE = 13;

export const drawing = (
  width: number,
  height: number,
  shapes: Shape[],
  labels: Label[] = [],
): Drawing => ({ width, height, shapes: shapes.filter(({ d }) => d), labels });

/** A template tag for path data, which keeps its numbers short. */
export const path = (commands: TemplateStringsArray, ...numbers: number[]) =>
  String.raw(
    commands,
    ...numbers.map(number => Math.round(number * 100) / 100),
  );

export const box = (left: number, top: number, right: number, foot: number) =>
  path`M${left} ${top}H${right}V${foot}H${left}Z`;

export const diamond = ({ x, y }: Point, radius: number) =>
  path`M${x} ${y - radius}L${x + radius} ${y}L${x} ${y + radius}L${x - radius} ${y}Z`;
