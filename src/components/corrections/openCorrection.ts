import { create } from 'zustand';
import type { MatchEvent } from '../../domain/match';
import type { Stint, Times } from '../../engine/match/queries/stints';

export type Correction =
  /** The events of one action, or none to add a missed one. */
  | { of: 'event'; events: MatchEvent[] }
  | { of: 'format' }
  | { of: 'minutes' }
  | { of: 'player'; personId: string }
  | { of: 'stint'; stint: Stint }
  | { of: 'missedStint'; personId: string; times?: Times }
  | { of: 'periodLength'; period: number };

/** The list or form on show comes last, after the lists that led to it. */
export const useOpenCorrections = create<{
  matchId?: string;
  trail: Correction[];
}>(() => ({ trail: [] }));

export const openCorrection = (matchId: string, correction: Correction) =>
  useOpenCorrections.setState(({ trail }) => ({
    matchId,
    trail: [...trail, correction],
  }));

export const stepBack = () =>
  useOpenCorrections.setState(({ trail }) => ({ trail: trail.slice(0, -1) }));

export const closeCorrections = () =>
  useOpenCorrections.setState({ trail: [] });
