import {
  buildOpponent,
  buildTeam,
  liveMatch,
  SQUAD,
} from '../../../test/builders';
import { lostTie } from '../../../test/cupTie';
import {
  highScoring,
  withoutClock,
  wonMatch,
} from '../../../test/finishedMatches';
import { peopleOf } from '../../engine/match/queries/people';
import { PAPER } from '../../platform/pdf';
import { identityOf } from '../../presenters/teamIdentity';
import { matchReport } from '../matchReport';

const reportOf = ({ record, team, opponent }) =>
  matchReport(
    {
      record,
      people: peopleOf(record.players, team.players),
      team: identityOf(team.team),
      opponent: identityOf(opponent.team),
    },
    PAPER,
  );

const withEveryText = text =>
  wonMatch({
    team: buildTeam({
      name: text,
      players: SQUAD.map(player => ({ ...player, name: text })),
    }),
    opponent: buildOpponent(text),
    guests: [{ name: text, number: 20 }],
    details: {
      season: text,
      competition: text,
      venue: text,
      dateTime: '2027-01-09T00:15:00+13:00',
    },
  });

test('whatever is typed into a name or a detail adds no markup', () => {
  // A crest's letters are sized by how many there are.
  const tagsWith = text =>
    reportOf(withEveryText(text))
      .html.replace(/font-size="[\d.]+"/g, '')
      .match(/<[^>]*>/g);
  const markup = "</title><b class=\"x>Tom & 'Co'</b>";
  // Text of the same length, so that the pages break alike.
  expect(tagsWith(markup)).toEqual(tagsWith(markup.replace(/[<>"&]/g, '#')));
  // A pair of quotes makes a nickname.
  expect(tagsWith('Tom "<b>&</b>" Gil')).toEqual(
    tagsWith('Tom "#b###/b#" Gil'),
  );
});

test.each([
  ['Unión Sur A/B', '2027-01-09-union-sur-a-b-v-union-sur-a-b'],
  ['Спартак', '2027-01-09-team-v-team'],
])(
  'the file for %s is named in ASCII, by the day as it was written',
  (text, name) => {
    expect(reportOf(withEveryText(text)).name).toBe(name);
  },
);

test.each([
  ['a full match', () => wonMatch()],
  ['four periods', () => highScoring(15, 12, { periods: 4 })],
  ['a clock that never ran', () => withoutClock()],
])('the report of %s has no blank left unfilled', (_, play) => {
  expect(reportOf(play()).html).not.toMatch(
    /undefined|NaN|Infinity|false|\[object/,
  );
});

test('a goal by someone who was off court is flagged', () => {
  const { html } = reportOf(liveMatch().at('3:00').goal(10).finish());
  expect(html).toContain('Not on court: Mateo');
});

test('a cup tie has its extra time and every kick, and never the coach’s note', () => {
  const { html } = reportOf(lostTie({ details: { notes: 'They press high' } }));
  const words = html.split('<body>')[1].replace(/(<[^>]*>|\s)+/g, ' ');
  expect(words).toContain('After extra time · Lost 3–4 on penalties 4 – 4');
  expect(words).toContain('3 Leo Guest Scored 3–3 4 Unión Sur Scored 3–4');
  expect(html).not.toContain('They press high');
});

test('each missed kick has a cross, and no other line has', () => {
  const lines = reportOf(lostTie()).html.match(/<li[^]*?<\/li>/g);
  const missed = lines.filter(line => line.includes('Missed'));
  expect(missed).toHaveLength(3);
  expect(lines.filter(line => line.includes('class="miss"'))).toEqual(missed);
});
