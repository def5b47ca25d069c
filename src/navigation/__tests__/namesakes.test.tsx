import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Papa from 'papaparse';
import { buildTeam, liveMatch, SQUAD } from '../../../test/builders';
import { press } from '../../../test/hands';
import { phone } from '../../../test/phone';
import { renderApp } from '../../../test/renderApp';
import { seasonOf } from '../../../test/season';
import { renderMatch } from '../../../test/setupScreen';
import { matchesCsv } from '../../presenters/season/csv';

/** 7 and 10 are both called Leo. 7 scores, and 10 then comes on for him. */
function twoLeos() {
  const players = SQUAD.map(player =>
    [7, 10].includes(player.number) ? { ...player, name: 'Leo' } : player,
  );
  const match = liveMatch({ team: buildTeam({ players }) });
  return match.at('2:30').goal(7).at('5:00').sub(7, 10);
}

const finished = () => twoLeos().at('7:30').goal(10).goal(10).finish();
const id = testID => screen.getByTestId(testID);

describe('two squad players called Leo are told apart', () => {
  test('on Live’s court, bench, prompt and strip', async () => {
    await renderApp(twoLeos().data);
    expect(await screen.findByTestId('slot-LW')).toHaveTextContent(/Leo #10/);
    expect(id('player-7')).toHaveTextContent(/Leo #7/);
    expect(id('latest')).toHaveTextContent(/Leo #10 for Leo #7/);
    await press('Yellow');
    expect(await screen.findByTestId('pick-10')).toHaveTextContent(/Leo #10/);
    expect(id('pick-7')).toHaveTextContent(/Leo #7/);
    await fireEvent.press(id('pick-10'));
    expect(id('latest')).toHaveTextContent(/Leo #10/);
    expect(id('latest')).not.toHaveTextContent(/Leo #7/);
  });

  test('in the summary, its shared result and its PDF', async () => {
    await renderMatch(finished());
    const goals = await screen.findAllByTestId('event-row');
    expect(goals[0]).toHaveTextContent(/Leo #7/);
    expect(goals[1]).toHaveTextContent(/Leo #10/);
    expect(
      screen.getByLabelText(/Leo #7: 5:00.*Leo #10: 15:00/),
    ).toBeOnTheScreen();
    expect(screen.queryAllByText(/Leo(?! #)/)).toHaveLength(0);

    await press('Share result');
    expect(phone.shared[0].text).toContain('Scorers: Leo #10 ×2, Leo #7');

    // A table has the shirt in a column of its own.
    await press('Players', 'tab');
    expect(id('line-7')).toHaveTextContent(/^7Leo.*Started5:00/);
    expect(id('line-10')).toHaveTextContent(/^10Leo.*15:00/);

    await press('Export PDF');
    await waitFor(() => expect(phone.shared).toHaveLength(2));
    const words = phone.shared[1].text.replace(/(<[^>]*>|\s)+/g, ' ');
    expect(words).toContain('3′ Leo #7 Goal 1–0 8′ Leo #10 Goal 2–0');
    expect(words).toContain('Leo #10 for Leo #7');
    expect(words).toMatch(/ 7 Leo( #7)? Started 5:00 1 /);
    expect(words).not.toMatch(/(?<! (7|10) )Leo(?! #)/);
  });

  test('in the Matches CSV', () => {
    const { record, team, opponent } = finished();
    const csv = matchesCsv(seasonOf([record], [team, opponent]));
    const { data } = Papa.parse(csv, { header: true, dynamicTyping: true });
    expect(data.filter(({ Player }) => /Leo/.test(Player))).toMatchObject([
      { Player: 'Leo #7', Goals: 1, Minutes: 5 },
      { Player: 'Leo #10', Goals: 2, Minutes: 15 },
    ]);
  });
});
