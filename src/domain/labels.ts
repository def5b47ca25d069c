import type { EventType, Match, Slot } from './match';
import type { Availability, Position } from './team';

export const POSITION_LABELS: Record<Position, string> = {
  GK: 'Goalkeeper',
  DEF: 'Defender',
  WING: 'Winger',
  PIV: 'Pivot',
};

export const SLOT_LABELS: Record<Slot, string> = {
  GK: 'Goalkeeper',
  DEF: 'Defender',
  LW: 'Left wing',
  RW: 'Right wing',
  PIV: 'Pivot',
};

export const AVAILABILITY_LABELS: Record<Availability, string> = {
  available: 'Available',
  injured: 'Injured',
  suspended: 'Suspended',
  unavailable: 'Unavailable',
};

export const HOME_AWAY_LABELS: Record<Match['homeAway'], string> = {
  home: 'Home',
  away: 'Away',
};

export const EVENT_LABELS: Record<EventType, string> = {
  goal: 'Goal',
  oppGoal: 'Opp. goal',
  foul: 'Foul',
  oppFoul: 'Opp. foul',
  yellow: 'Yellow card',
  red: 'Red card',
  save: 'Save',
  timeout: 'Timeout',
  oppTimeout: 'Opp. timeout',
  sub: 'Substitution',
  swap: 'Swap',
  periodStart: 'Start of period',
  periodEnd: 'End of period',
};
