import { buildTeam, LEO, liveMatch, SQUAD } from '../../../../test/builders';
import { leastPlayedId } from '../queries/leastPlayed';

const team = buildTeam({
  players: SQUAD.filter(({ number }) =>
    [1, 2, 4, 7, 8, 9, 13].includes(number),
  ),
});

test('the mark goes to the outfield substitute with the least time, guest or not, and never to a goalkeeper or a sent-off player', () => {
  const match = liveMatch({ team, guests: [LEO] });
  const marked = () => leastPlayedId(match.record);

  match.at('5:00').sub(4, 2);
  expect(marked()).toBe(match.id(20));
  match.sub(7, 20).at('6:00').sub(20, 7).at('8:00').sub(2, 4);
  expect(marked()).toBe(match.id(20));
  match.event('red', 20);
  expect(marked()).toBe(match.id(2));
  match.event('red', 2);
  expect(marked()).toBeUndefined();
});
