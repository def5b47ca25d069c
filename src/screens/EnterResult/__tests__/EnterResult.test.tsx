import { fireEvent, screen, within } from '@testing-library/react-native';
import { liveMatch } from '../../../../test/builders';
import { press, type } from '../../../../test/hands';
import { renderApp } from '../../../../test/renderApp';
import { enteredResult } from '../../../../test/results';
import { peopleOf } from '../../../engine/match/queries/people';
import { matchReport } from '../../../pdf/matchReport';
import { PAPER } from '../../../platform/pdf';
import { identityOf } from '../../../presenters/teamIdentity';

const OF_THE_CLOCK =
  /′|\b\d+:\d\d\b|\bMIN\b|\+\/-|Timeline|Rotation|over time|Starting five|Periods|\bstints\.|Reopen/;

const result = enteredResult();

test('a result shows nothing of a clock, is edited in its form, and counts in Stats', async () => {
  const { team, opponent, data } = result;
  const details = { dateTime: '2027-01-02T10:00:00+00:00' };
  const timed = liveMatch({ team, opponent, details }).goal(9).finish();
  await renderApp({ ...data, matches: [result.record, timed.record] });
  await press('Matches', 'tab');
  await fireEvent.press((await screen.findAllByTestId('match-row'))[0]);
  expect(await screen.findByText('Unknown scorer')).toBeVisible();
  expect(screen.queryAllByText(OF_THE_CLOCK)).toHaveLength(0);
  await press('Players', 'tab');
  await press('More');
  expect(screen.queryAllByText(OF_THE_CLOCK)).toHaveLength(0);

  await press('Edit result');
  await press('One goal more for Dani');
  await press('Add guest');
  await type('Name', 'Tiago');
  await press('Add to bench');
  await press('One goal more for Tiago (Guest)');
  await press('Edit details');
  await type('Competition', 'Cup');
  await press('Save');
  await press('13 Raúl', 'checkbox');
  await press('Save result');
  expect(await screen.findByTestId('score')).toHaveTextContent('6 – 3');
  expect(screen.getByText(/^Cup · Home/)).toBeVisible();
  expect(
    within(screen.getByTestId('line-9')).getByTestId('goals'),
  ).toHaveTextContent('3');
  expect(screen.queryByTestId('line-13')).toBeNull();

  await press('Back');
  await press('Stats', 'tab');
  expect(await screen.findByTestId('record-goals')).toHaveTextContent('7–3');
  expect(screen.getByText(/cover 1 of 2 matches/)).toBeVisible();
});

test('its PDF has the players’ figures and no times', () => {
  const { record, team, opponent } = result;
  const { html } = matchReport(
    {
      record,
      people: peopleOf(record.players),
      team: identityOf(team.team),
      opponent: identityOf(opponent.team),
    },
    PAPER,
  );
  const words = html.split('<body>')[1].replace(/(<[^>]*>|\s)+/g, ' ');
  expect(words).toContain('9 Dani Castro Played 2 0 0 0');
  expect(words).not.toMatch(OF_THE_CLOCK);
});
