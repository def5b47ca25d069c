import fc from 'fast-check';
import { buildTeam, draftMatch, liveMatch } from '../../../../test/builders';
import {
  OPPONENTS,
  OWN_TEAMS,
  randomSeason,
} from '../../../../test/randomSeason';
import { enteredResult } from '../../../../test/results';
import { digestOf } from '../digest';
import { newestFirst } from '../history';
import { meetingsWith, outlookOf, recordsAgainst } from '../meetings';

/** From the events alone, with no replay. */
function naiveRecord(records) {
  const record = { wins: 0, draws: 0, losses: 0, goalsFor: 0, goalsAgainst: 0 };
  for (const { match, events } of records) {
    if (match.status === 'finished') {
      const ours = events.filter(({ type }) => type === 'goal').length;
      const theirs = events.filter(({ type }) => type === 'oppGoal').length;
      record[['losses', 'draws', 'wins'][Math.sign(ours - theirs) + 1]] += 1;
      record.goalsFor += ours;
      record.goalsAgainst += theirs;
    }
  }
  return record;
}

test('the record against an opponent is what a count of their events gives', () => {
  fc.assert(
    fc.property(randomSeason, season => {
      const records = [
        ...season.map(({ record }) => record),
        ...OPPONENTS.flatMap(opponent =>
          OWN_TEAMS.map(team => enteredResult({ team, opponent }).record),
        ),
      ];
      const history = newestFirst(records.map(digestOf));
      for (const {
        team: { id },
      } of OPPONENTS) {
        const met = records.filter(({ match }) => match.opponentId === id);
        const { matches, totals } = meetingsWith(history, id);
        expect(matches).toHaveLength(met.length);
        expect(totals).toMatchObject(naiveRecord(met));
        expect(recordsAgainst(history)[id]).toEqual(totals);
        for (const { team } of OWN_TEAMS) {
          expect(meetingsWith(history, id, team.id).totals).toMatchObject(
            naiveRecord(met.filter(({ match }) => match.teamId === team.id)),
          );
        }
      }
    }),
    { seed: 14, numRuns: 8 },
  );
});

test('a team’s next match is its nearest draft to come, and its record is of its latest season', () => {
  const team = buildTeam();
  const on = (day, season = '2026/27') => ({
    team,
    details: { season, dateTime: `${day}T12:00:00Z`, undated: undefined },
  });
  const [far, near, past, lost, won] = [
    draftMatch(on('2027-02-01')),
    draftMatch(on('2027-01-09')),
    draftMatch(on('2027-01-08')),
    liveMatch(on('2026-12-01')).event('oppGoal').finish(),
    liveMatch(on('2026-05-01', '2025/26')).goal(9).finish(),
  ].map(({ record }) => digestOf(record));
  expect(
    outlookOf([far, near, past, lost, won], team.team.id, '2027-01-09'),
  ).toMatchObject({
    live: [],
    next: near.match,
    last: lost.match,
    season: { wins: 0, losses: 1 },
  });
});
