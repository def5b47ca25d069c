import { plural, t } from '@lingui/core/macro';
import type { TeamRecord } from '../domain/team';
import type { Member, MergeSide } from '../engine/merging/pairing';
import type { Twins } from '../engine/merging/twins';
import { dotted, paragraphs } from '../i18n/phrases';
import { few } from './files/counts';
import { numbered } from './people';

export const memberName = ({ number, name, isFormer }: Member) =>
  isFormer ? t`${name} (former player)` : numbered(number, name);

/** "12 players · 14 matches". */
export const sideLine = ({ record, matches }: MergeSide) =>
  dotted(
    plural(record.players.length, { one: '# player', other: '# players' }),
    plural(matches, { one: '# match', other: '# matches' }),
    record.team.archived && t`Archived`,
  );

/** The row in Teams that leads to settling them. */
export function twinsNotice({ known, newcomer, begun }: Twins) {
  const { name } = newcomer.team;
  const into = known.team.name;
  return begun
    ? {
        title: t`A merge is not finished`,
        detail: t`${name} was to become part of ${into}.`,
      }
    : {
        title: t`${name} is here twice`,
        detail: t`Merge them, or keep both.`,
      };
}

/** `otherName` is what the newcomer would be called beside it. */
export function sameTeamQuestion({ team }: TeamRecord, otherName: string) {
  const { name } = team;
  return {
    title: t`Is it the same team?`,
    message: paragraphs(
      team.archived
        ? t`${name} is already here, among the archived teams.`
        : t`${name} is already here.`,
      t`As one team, their matches and figures count together. If you keep both, the newcomer is called “${otherName}”.`,
    ),
    confirm: t`Same team`,
    alternative: t`Keep both`,
  };
}

export function unfinishedQuestion({ known, newcomer }: Twins) {
  const { name } = newcomer.team;
  const into = known.team.name;
  return {
    title: t`Finish the merge?`,
    message: t`${name} and its matches become part of ${into}, with the players paired as you confirmed.`,
    confirm: t`Finish merging`,
    alternative: t`Keep both`,
  };
}

export function severalTwinsQuestion(twins: Twins[]) {
  const names = few(twins.map(({ known }) => known.team.name));
  return {
    title: t`Are they the same teams?`,
    message: t`${names} were already here, and are in the file too. Merged, the matches against each count together.`,
    confirm: t`Same teams`,
    alternative: t`Choose for each`,
    cancel: t`Not now`,
  };
}
