import type { Reason, Refusal } from '../../engine/outcome';
import { sentenceFor } from '../../i18n/phrases';
import { LIST_REFUSALS } from './lists';
import { MATCH_REFUSALS } from './match';
import { RESULT_REFUSALS } from './results';
import { ROSTER_REFUSALS } from './roster';
import { SHOOTOUT_REFUSALS } from './shootout';
import { TEAM_REFUSALS } from './teams';

const reasonText = sentenceFor<Reason>({
  ...LIST_REFUSALS,
  ...MATCH_REFUSALS,
  ...RESULT_REFUSALS,
  ...ROSTER_REFUSALS,
  ...SHOOTOUT_REFUSALS,
  ...TEAM_REFUSALS,
});

export const refusalText = ({ reason }: Refusal) => reasonText(reason);
