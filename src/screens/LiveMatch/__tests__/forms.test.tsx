import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { liveMatch, ms } from '../../../../test/builders';
import { pick, press, type } from '../../../../test/hands';
import { renderApp } from '../../../../test/renderApp';
import { openCorrection } from '../../../components/corrections/openCorrection';
import { matchRecord } from '../../../store/matches';

const touch = async testID =>
  fireEvent.press(await screen.findByTestId(testID));

async function editGoal() {
  const match = liveMatch().nextPeriod().at('9:00').goal(9, 7);
  await renderApp(match.data);
  await screen.findByTestId('clock');
  const { id } = match.record.match;
  await act(async () =>
    openCorrection(id, { of: 'event', events: match.eventsOf('goal') }),
  );
  return { match, saved: () => matchRecord(id).events.at(-1) };
}

test('naming the assistant as the scorer makes the two change places', async () => {
  const { match, saved } = await editGoal();
  await pick('Scorer', '7 Iker');
  await press('Save changes');
  expect(saved()).toMatchObject({
    playerId: match.id(7),
    secondPlayerId: match.id(9),
  });
});

test('minute 25 of the match is 5:00 of its second half', async () => {
  const { saved } = await editGoal();
  await type('Minutes', '25');
  await press('Save changes');
  expect(saved()).toMatchObject({ period: 2, clockMs: ms('5:00') });
});

test('several changes are numbered in the order that pairs them', async () => {
  await renderApp(liveMatch().at('3:00').data);
  await press('Sub');
  for (const number of [7, 9, 10, 5]) {
    await touch(`pick-${number}`);
  }
  const turnOf = number =>
    within(screen.getByTestId(`pick-${number}`)).getByTestId('turn').props
      .children;
  expect([7, 10, 9, 5].map(turnOf)).toEqual([1, 1, 2, 2]);
});
