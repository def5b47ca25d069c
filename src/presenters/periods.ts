import { t } from '@lingui/core/macro';
import { periodsOf, type Format } from '../domain/periods';

const hasHalves = (format: Format) => periodsOf(format).length === 2;

export function periodName(period: number, format: Format) {
  if (hasHalves(format)) {
    return period === 1 ? t`1st half` : t`2nd half`;
  }
  return t`Period ${period}`;
}

/** The break after a period. */
export const intervalName = (period: number, format: Format) =>
  hasHalves(format) ? t`Half-time` : t`End of period ${period}`;
