import { msg } from '@lingui/core/macro';
import type { Match, Slot } from '../domain/match';
import type { Availability, Position } from '../domain/team';
import type { Result } from '../engine/match/queries/result';
import { wordsFor } from '../i18n/phrases';

export const positionName = wordsFor<Position>({
  GK: msg`Goalkeeper`,
  DEF: msg`Defender`,
  WING: msg`Winger`,
  PIV: msg`Pivot`,
});

export const slotName = wordsFor<Slot>({
  GK: msg`Goalkeeper`,
  DEF: msg`Defender`,
  LW: msg`Left wing`,
  RW: msg`Right wing`,
  PIV: msg`Pivot`,
});

export const availabilityName = wordsFor<Availability>({
  available: msg`Available`,
  injured: msg`Injured`,
  suspended: msg`Suspended`,
  unavailable: msg`Unavailable`,
});

export const homeAwayName = wordsFor<Match['homeAway']>({
  home: msg`Home`,
  away: msg`Away`,
});

export const resultName = wordsFor<Result>({
  win: msg`Win`,
  draw: msg`Draw`,
  loss: msg`Loss`,
});

export const resultLetter = wordsFor<Result>({
  win: msg({ message: 'W', context: 'win' }),
  draw: msg({ message: 'D', context: 'draw' }),
  loss: msg({ message: 'L', context: 'loss' }),
});
