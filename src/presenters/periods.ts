import { plural, t } from '@lingui/core/macro';
import type { Format } from '../domain/periods';
import type { ExtraTime, MatchRules } from '../domain/settings';
import { dotted } from '../i18n/phrases';

const hasHalves = (format: Format) => format.settingsSnapshot.periods === 2;

/** 1 for the first period of extra time, and 0 for the last before it. */
const placeInExtraTime = (period: number, format: Format) =>
  period - format.settingsSnapshot.periods;

export function periodName(period: number, format: Format) {
  const extra = placeInExtraTime(period, format);
  if (format.extraTime && extra > 0) {
    return format.extraTime.periods > 1
      ? t`Extra time ${extra}`
      : t`Extra time`;
  }
  if (hasHalves(format)) {
    return period === 1 ? t`1st half` : t`2nd half`;
  }
  return t`Period ${period}`;
}

/** For under the clock, where there is no room for "Extra time 1". */
export function shortPeriodName(period: number, format: Format) {
  const extra = placeInExtraTime(period, format);
  return extra > 0
    ? t({ message: `Extra ${extra}`, context: 'a period of extra time' })
    : periodName(period, format);
}

/** The break after a period. */
export function intervalName(period: number, format: Format) {
  const extra = placeInExtraTime(period, format);
  if (extra === 0) {
    return t`End of normal time`;
  }
  if (extra > 0) {
    return extra === format.extraTime?.periods
      ? t`End of extra time`
      : t`Break in extra time`;
  }
  return hasHalves(format) ? t`Half-time` : t`End of period ${period}`;
}

export function startLabel(period: number, format: Format) {
  const extra = placeInExtraTime(period, format);
  if (extra < 1) {
    return t`Start period ${period}`;
  }
  return extra === 1 ? t`Start extra time` : t`Start extra time ${extra}`;
}

export const periodsInWords = ({ periods, periodMin }: ExtraTime) =>
  t`${periods} × ${periodMin} min`;

export const formatInFull = (rules: MatchRules) =>
  dotted(
    periodsInWords(rules),
    plural(rules.timeouts, {
      0: 'No timeouts',
      one: '# timeout',
      other: '# timeouts',
    }),
    plural(rules.foulThreshold, { one: '# foul', other: '# fouls' }),
  );
