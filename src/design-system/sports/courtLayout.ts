import clamp from 'lodash/clamp';
import type { Slot } from '../../domain/match';
import type { Size } from '../primitives/useSize';
import { size } from '../tokens/measures';

const GAP = 6;

export type Box = Size & { left: number; top: number };

/** How far inside the court's edge its lines are drawn. */
export const lineInset = ({ width }: Size) => Math.max(4, width * 0.04 - 9);

/** Where the diamond's five tokens go on a court of any shape, without touching. */
export function courtLayout(court: Size): Record<Slot, Box> {
  const height = Math.round(
    clamp(Math.min(court.height / 5.8, court.width / 7), size.touch, 84),
  );
  const edge = clamp((court.height - 4 * height) / 6, 4, 40);
  const side = Math.max(
    lineInset(court) + size.shadow + 4,
    Math.min(court.width * 0.1 - 20, 44),
  );
  const keeperTop = court.height - edge - height;
  // The pivot's marks need room above, unless the court is too low to give it.
  const pivotTop = Math.max(edge, Math.min(10, keeperTop - 2 * (height + GAP)));
  const step = (keeperTop - pivotTop) / 3;
  // On a low court the wings sit beside the pivot and the defender, so each gets a third of the width.
  const isLow = step < height + GAP;
  const defenderTop = keeperTop - clamp(height + GAP, step, 1.5 * step);
  const widest = isLow
    ? (court.width - 2 * side - 2 * (size.shadow + 1)) / 3
    : court.width * 0.4;
  const width = Math.floor(Math.min(height * 2.6, widest));
  const centre = (court.width - width) / 2;
  const wingTop = (pivotTop + defenderTop) / 2;
  const wingLeft = Math.max(side, centre - width * 1.4);
  const at = (left: number, top: number) => ({
    left: Math.round(left),
    top: Math.round(top),
    width,
    height,
  });
  return {
    PIV: at(centre, pivotTop),
    LW: at(wingLeft, wingTop),
    RW: at(court.width - wingLeft - width, wingTop),
    DEF: at(centre, defenderTop),
    GK: at(centre, keeperTop),
  };
}
