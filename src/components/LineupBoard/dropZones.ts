/** A drop target's frame in window coordinates. */
export type Zone = {
  key: string;
  x: number;
  y: number;
  width: number;
  height: number;
  /** How far outside the frame a drop still counts. */
  reach: number;
};

/** The nearest zone that has the finger within its reach. */
export function zoneAt(zones: Zone[], x: number, y: number) {
  'worklet';
  let nearest: Zone | undefined;
  let shortest = Infinity;
  for (const zone of zones) {
    const distance = Math.hypot(
      Math.max(zone.x - x, 0, x - zone.x - zone.width),
      Math.max(zone.y - y, 0, y - zone.y - zone.height),
    );
    if (distance <= zone.reach && distance < shortest) {
      nearest = zone;
      shortest = distance;
    }
  }
  return nearest;
}

type Frame = Pick<Zone, 'x' | 'y' | 'width' | 'height'>;

/** The part of a seat that a scrolling bench shows; undefined if none. */
export function visiblePart({ x, y, width, height }: Frame, window?: Frame) {
  const left = Math.max(x, window?.x ?? x);
  const right = Math.min(
    x + width,
    window ? window.x + window.width : Infinity,
  );
  return right > left ? { x: left, y, width: right - left, height } : undefined;
}
