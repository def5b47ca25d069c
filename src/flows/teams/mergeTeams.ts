import { t } from '@lingui/core/macro';
import { create } from 'zustand';
import { tell } from '../../design-system';
import type { TeamRecord } from '../../domain/team';
import {
  likelierToStayFirst,
  mergeSideOf,
  type MergeSide,
} from '../../engine/merging/pairing';
import { refusalText } from '../../presenters/refusals';
import { loadHistory } from '../../store/history';
import { mergeTeams, type MergeOrder } from '../../store/merging';
import { hideProgress, showProgress } from '../files/progress';
import { tellOnceSaved } from '../storageWarnings';

export type OpenMerge = {
  /** The one that is offered to stay comes first. */
  sides: [MergeSide, MergeSide];
  answer: (order?: MergeOrder) => void;
};

export const useOpenMerge = create<{ open?: OpenMerge }>(() => ({}));

const confirmPairs = (sides: OpenMerge['sides']) =>
  new Promise<MergeOrder | undefined>(resolve => {
    function answer(order?: MergeOrder) {
      useOpenMerge.setState({ open: undefined });
      resolve(order);
    }
    useOpenMerge.setState({ open: { sides, answer } });
  });

/** Returns the team that has stayed, or says what stopped it. */
export async function mergeAndTell(order: MergeOrder) {
  const outcome = await mergeTeams(order, share =>
    showProgress({ title: t`Merging`, step: t`Moving the matches`, share }),
  ).finally(hideProgress);
  if (!outcome.ok) {
    await tell({ title: t`Not merged`, message: refusalText(outcome) });
    return undefined;
  }
  const { team } = outcome.value;
  await tellOnceSaved(t`Merged into ${team.name}`);
  return team;
}

async function sidesOf(one: TeamRecord, other: TeamRecord) {
  const history = await loadHistory();
  return likelierToStayFirst(
    mergeSideOf(one, history),
    mergeSideOf(other, history),
  );
}

/** Shows two teams and who is who in them, and merges them if the coach confirms. */
export async function askToMerge(one: TeamRecord, other: TeamRecord) {
  const order = await confirmPairs(await sidesOf(one, other));
  return order && mergeAndTell(order);
}

/** For two teams that the coach has said are the same. With nobody to pair, there is no more to ask. */
export async function mergeSame(one: TeamRecord, other: TeamRecord) {
  const sides = await sidesOf(one, other);
  const order = sides.every(({ members }) => members.length > 0)
    ? await confirmPairs(sides)
    : { staying: sides[0].record, going: sides[1].record, pairs: {} };
  return order && mergeAndTell(order);
}
