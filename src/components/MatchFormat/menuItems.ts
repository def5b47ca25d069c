import { t } from '@lingui/core/macro';
import type { MatchRecord } from '../../domain/match';
import { tiebreaksOf } from '../../engine/match/commands/tiebreak';
import { askToGoOn } from '../../flows/askToEnd';
import { tiebreakName } from '../../presenters/penalties';
import { formatInFull } from '../../presenters/periods';
import { openCorrection } from '../corrections/openCorrection';

export const formatItem = ({ match }: MatchRecord) => ({
  label: t`Format`,
  detail: formatInFull(match.settingsSnapshot),
  icon: 'filters' as const,
  onPress: () => openCorrection(match.id, { of: 'format' }),
});

/** Extra time and Penalties, once the match has come far enough for them. */
export const tiebreakItems = (record: MatchRecord, onGoneOn?: () => void) =>
  tiebreaksOf(record).map(tiebreak => ({
    label: tiebreakName(tiebreak),
    icon: tiebreak,
    onPress: async () =>
      (await askToGoOn(record.match.id, tiebreak)) && onGoneOn?.(),
  }));
