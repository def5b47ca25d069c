import { plural, t } from '@lingui/core/macro';
import lowerFirst from 'lodash/lowerFirst';
import type { FileFault, RowFault, Skipped } from '../../engine/files/problems';
import { dotted, sentenceFor } from '../../i18n/phrases';
import { excerpt, fieldProblemText } from '../fieldProblems';
import { formatElapsed } from '../figures';
import { formatAsWritten } from '../matchFacts';
import { nameInText } from '../people';

/** Each follows "Row 3 of players, number: ". */
const rowFaultText = sentenceFor<RowFault>({
  invalid: ({ problem }) => lowerFirst(fieldProblemText(problem)),
  duplicate: ({ ofRow }) => t`row ${ofRow} has the same one`,
  noSuchTeam: () => t`the file has no such team`,
  noSuchMatch: () => t`the file has no such match`,
  notInMatch: () => t`the match has no such player`,
  notInSquad: () => t`the team has no such player`,
  otherTeam: () => t`it is not the team that lists them`,
  wrongKind: ({ name, wanted }) =>
    wanted === 'own'
      ? t`${name} is not an own team`
      : t`${name} is not an opponent`,
  tooLargeToStore: ({ limitKb }) => t`with its rows it is over ${limitKb} KB`,
  tooManyEvents: ({ limit }) =>
    plural(limit, { other: 'a match holds at most # events' }),
  noSuchPeriod: ({ last }) => t`it must be from 1 to ${last}`,
  periodNotPlayed: ({ period }) => t`period ${period} was not played`,
  lateStart: () => t`a period starts at 0`,
  afterPeriodEnd: ({ period, endMs }) =>
    t`period ${period} ends at ${formatElapsed(endMs)}`,
  namedTwice: () => t`it names the same player twice`,
  impossible({ obstacle, who }) {
    const name = nameInText(who);
    return {
      notOnCourt: t`${name} is not on court at that time`,
      alreadyOnCourt: t`${name} is already on court`,
      sentOff: t`${name} has already been sent off`,
      opponentSentOff: t`that opponent has already been sent off`,
      slotTaken: t`${name} is still in that slot`,
      nobody: t`it is missing`,
    }[obstacle];
  },
  guestInSquad: () => t`a guest cannot also be a squad player`,
  namelessGuest: () => t`a guest needs a name`,
  sixthStarter: () => t`the match already has five starters`,
  timedResult: () =>
    t`an untimed match is finished, and has no line-up, times or events but goals and cards`,
  shootoutInPlay: () => t`a shoot-out follows the end of play`,
  noWinner: () => t`they must give one side more than the other`,
  strayKick: ({ kick }) =>
    t`kick ${kick} comes after the shoot-out is over, or before anyone kicks first`,
  badTaker: ({ kick }) =>
    t`kick ${kick} names someone who cannot have taken it`,
  slotOnBench: () => t`a player on the bench has no slot`,
});

const notOurs = (message: string) => ({
  title: t`This file is not a team file`,
  message,
});

const faulty = (message: string) => ({
  title: t`This file cannot be imported`,
  message,
});

export const fileFaultNotice = sentenceFor<
  FileFault,
  { title: string; message: string }
>({
  unreadable: () => ({
    title: t`This file could not be read`,
    message: t`Save it to this device, then import it again.`,
  }),
  tooLarge: ({ limitMb }) => ({
    title: t`This file is too large`,
    message: t`Rombo imports files of up to ${limitMb} MB.`,
  }),
  notUtf8: () =>
    notOurs(
      t`If it is one, it is incomplete, or has been edited and not saved as UTF-8.`,
    ),
  notOurs: () =>
    notOurs(t`Choose a team file or a backup, just as Rombo exported it.`),
  spreadsheet: () => ({
    title: t`This file is a spreadsheet`,
    message: t`To add its players, open a team in Teams, tap Add a list, and pick the file there.`,
  }),
  incomplete: () =>
    notOurs(
      t`It is incomplete, or has been edited and is no longer valid JSON. Send or download it again.`,
    ),
  newer: () => ({
    title: t`This file is from a newer version`,
    message: t`Update Rombo, then import it again.`,
  }),
  noTeam: () => faulty(t`It holds no team.`),
  missingList: ({ list }) => faulty(t`Its list of ${list} is missing.`),
  emptyRow: ({ list, row }) => faulty(t`Row ${row} of ${list} has no fields.`),
  badRow({ list, row, name, field, why }) {
    const reason = rowFaultText(why);
    return faulty(
      name
        ? t`Row ${row} of ${list} (${excerpt(name)}), ${field}: ${reason}.`
        : t`Row ${row} of ${list}, ${field}: ${reason}.`,
    );
  },
  badSetting: ({ field, problem }) =>
    faulty(
      t`In settings, ${field}: ${rowFaultText({ code: 'invalid', problem })}.`,
    ),
  squadTooLarge: ({ name, players, limit }) =>
    faulty(
      t`${name} has ${players} players. A squad holds at most ${limit} players.`,
    ),
  kindDiffers: ({ name }) =>
    faulty(
      t`The file and this device disagree on whether ${name} is an own team or an opponent.`,
    ),
});

/** "Unión Sur · 9 Jan 2027", as far as it is known. */
export const matchTitle = (opponent?: string, dateTime?: string) =>
  dotted(opponent ?? t`A match`, dateTime && formatAsWritten(dateTime, 'date'));

/** Names a part of a backup that is not sound, and its fault. */
export const skippedLine = ({ kind, name, dateTime, fault }: Skipped) => ({
  title: {
    team: name ?? t`A team`,
    match: matchTitle(name, dateTime),
    settings: t`Settings`,
    rows: t`Rows of no team or match`,
  }[kind],
  detail: fileFaultNotice(fault).message,
});
