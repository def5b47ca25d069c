import { t } from '@lingui/core/macro';
import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';
import { ask } from '../../design-system';
import type { TeamRecord } from '../../domain/team';
import { freeName } from '../../engine/files/copies';
import { haveSameName } from '../../engine/guests/identity';
import {
  forgetMerge,
  namesakeOf,
  renameTeam,
  takeIn,
  type Twins,
} from '../../engine/merging/twins';
import { accept, type Outcome } from '../../engine/outcome';
import {
  sameTeamQuestion,
  severalTwinsQuestion,
  unfinishedQuestion,
} from '../../presenters/merging';
import { saveChange, useTeams } from '../../store/teams';
import { acceptedOrTold } from '../acceptedOrTold';
import { mergeAndTell, mergeSame } from './mergeTeams';

const allTeams = () => [...useTeams.getState().teams.values()];

const savedOrTold = (outcome: Outcome<TeamRecord>) =>
  acceptedOrTold(outcome) ? outcome.value.team : undefined;

/**
 * Saves a team's form, asking first if it takes a name that is there.
 * Returns the team that it has gone into, unless the coach thinks better of it.
 */
export async function saveUnderOneName(typed: TeamRecord) {
  const stored = useTeams.getState().teams.get(typed.team.id);
  const isNewName = !stored || !haveSameName(stored.team, typed.team);
  const known = isNewName && namesakeOf(typed.team, allTeams());
  if (!known) {
    return savedOrTold(saveChange(typed, accept));
  }
  const otherName = freeName(typed.team.name, allTeams());
  const answer = await ask({
    ...sameTeamQuestion(known, otherName),
    cancel: t`Change the name`,
  });
  if (answer !== 'confirm') {
    return answer && savedOrTold(saveChange(typed, renameTeam(otherName)));
  }
  return stored
    ? mergeSame(known, typed)
    : savedOrTold(saveChange(known, takeIn(typed)));
}

/** Asks about two stored teams that may be one, and merges them or tells them apart. */
export async function settleTwins(twins: Twins) {
  const { known, newcomer, begun } = twins;
  const otherName = freeName(newcomer.team.name, allTeams());
  const answer = await ask({
    ...(begun ? unfinishedQuestion(twins) : sameTeamQuestion(known, otherName)),
    cancel: t`Not now`,
  });
  if (answer === 'confirm') {
    await (begun
      ? mergeAndTell({ staying: known, going: newcomer, pairs: begun.ids })
      : mergeSame(known, newcomer));
  } else if (answer) {
    if (begun) {
      saveChange(known, forgetMerge(begun));
    }
    if (haveSameName(known.team, newcomer.team)) {
      saveChange(newcomer, renameTeam(otherName));
    }
  }
}

/** An earlier merge may have changed either of them. */
function asTheyStand({ known, newcomer }: Twins): Twins {
  const { teams } = useTeams.getState();
  return {
    known: teams.get(known.team.id) ?? known,
    newcomer: teams.get(newcomer.team.id) ?? newcomer,
  };
}

/** Asks about each team that a file has brought under the name of one that was here `before`. */
export async function settleArrivals(before: ReadonlyMap<string, TeamRecord>) {
  const [earlier, arrived] = partition(allTeams(), ({ team }) =>
    before.has(team.id),
  );
  const found = arrived.flatMap(newcomer => {
    const known = namesakeOf(newcomer.team, earlier);
    return known ? { known, newcomer } : [];
  });
  const [own, opponents] = partition(
    uniqBy(found, 'known'),
    ({ known }) => known.team.kind === 'own',
  );
  for (const twins of own) {
    await settleTwins(asTheyStand(twins));
  }
  const answer =
    opponents.length > 1
      ? await ask(severalTwinsQuestion(opponents))
      : 'alternative';
  for (const twins of answer ? opponents : []) {
    await (answer === 'confirm'
      ? mergeSame(twins.known, twins.newcomer)
      : settleTwins(twins));
  }
}
