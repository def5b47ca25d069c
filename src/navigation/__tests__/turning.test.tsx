import { fireEvent, screen } from '@testing-library/react-native';
import { buildTeam, draftMatch, LEO, liveMatch } from '../../../test/builders';
import { intoShootout, levelTie } from '../../../test/cupTie';
import { pick, press, type } from '../../../test/hands';
import { renderApp } from '../../../test/renderApp';
import { renderMatch } from '../../../test/setupScreen';
import { resize, turn } from '../../../test/turn';

const tapOn = async testID =>
  fireEvent.press((await screen.findAllByTestId(testID))[0]);

const PLACES = {
  team: () => renderApp({ teams: [buildTeam()] }).then(() => tapOn('team-row')),
  setup: () => renderMatch(draftMatch({ guests: [LEO] })),
  live: () => renderApp(liveMatch({ guests: [LEO] }).at('5:00').data),
  interval: () => renderApp(liveMatch().endPeriod().data),
  shootout: () => renderApp(intoShootout(levelTie()).data),
  summary: () => renderMatch(liveMatch().finish()),
};

/** A button's name, a [name, role], or a #testID. */
const take = step =>
  step[0] === '#' ? tapOn(step.slice(1)) : press(...[step].flat());

async function throughTurns(check) {
  await turn();
  check();
  await turn();
  check();
}

describe.each([
  [1133, 744],
  [390, 844],
])('turned from %i × %i and back', (width, height) => {
  // prettier-ignore
  test.each([
    ['team',     ['Edit team'],                              'Short name', 'NOR'],
    ['team',     ['Add player'],                             'Name',       'Gael'],
    ['team',     ['Add a list'],                             'List',       '20 Gael'],
    ['setup',    [],                                         'Opponent',   'Ribera'],
    ['setup',    ['Add guest'],                              'Name',       'Gael'],
    ['setup',    ['More', 'Enter a result', 'Edit details'], 'Venue',      'Sur'],
    ['live',     ['Add guest'],                              'Name',       'Gael'],
    ['live',     ['More', 'Edit details'],                   'Venue',      'Sur'],
    ['interval', ['Add guest'],                              'Name',       'Gael'],
    ['summary',  ['More', 'Edit details'],                   'Venue',      'Sur'],
    ['summary',  ['More', 'Guests and late arrivals'],       'Name',       'Gael'],
    ['summary',  [['Timeline', 'tab'], 'Add event'],         'Seconds',    '42'],
    ['summary',  [['Players', 'tab'], '#line-9', '#stint'],  'To',         '12:34'],
    ['live',     ['#clock'],                                 'Clock',      '7:42'],
    ['live',     ['#player-20', 'Edit'],                     'Name',       'Leonel'],
    ['setup',    ['#player-20', 'Edit guest'],               'Name',       'Leonel'],
    ['setup',    ['#player-7', 'Number'],                    'Number',     '15'],
    ['summary',  [['Timeline', 'tab'], '#period-end'],       'Time played', '18:30'],
    ['shootout', ['More', 'Type the totals'],                'Unión Sur',  '4'],
  ])('%s, %j keeps its %s', async (place, steps, field, text) => {
    await resize(width, height);
    await PLACES[place]();
    for (const step of steps) {
      await take(step);
    }
    await type(field, text);
    await throughTurns(() =>
      expect(screen.getByLabelText(field)).toHaveDisplayValue(text),
    );
  });

  test.each(['setup', 'live'])('%s keeps its Format', async place => {
    await resize(width, height);
    await PLACES[place]();
    await press('More');
    await press('Format');
    await pick('Period length', '25');
    await throughTurns(() =>
      expect(
        screen.getAllByLabelText(/^Period length, 25/)[0],
      ).toBeOnTheScreen(),
    );
  });

  test('a merge keeps its pairing', async () => {
    await resize(width, height);
    const retyped = buildTeam({
      name: 'Atletico Norte',
      players: [{ number: 8, name: 'Soli' }],
    });
    await renderApp({ teams: [buildTeam(), retyped] });
    await fireEvent.press(await screen.findByText(/is here twice/));
    await press('Same team');
    await pick('8 Soli is', '8 Adrián Soler');
    await throughTurns(() =>
      expect(
        screen.getAllByLabelText('8 Soli is, 8 Adrián Soler')[0],
      ).toBeOnTheScreen(),
    );
    await press('Merge');
    expect(await screen.findByText(/^Merged into/)).toBeOnTheScreen();
  });

  test('Enter a result keeps its counts', async () => {
    await resize(width, height);
    await PLACES.setup();
    await press('More');
    await press('Enter a result');
    await press('One goal more for Dani');
    await turn();
    await press('One goal more for Iker');
    await turn();
    await press('Save result');
    await screen.findByText('Match summary');
    expect(screen.getByTestId('score')).toHaveTextContent('2 – 0');
  });
});

test('a date being typed outlasts its field, which a turn takes off the page', async () => {
  await resize(1133, 744);
  await renderMatch(
    draftMatch({
      details: { dateTime: '2027-01-16T12:00:00+01:00', undated: undefined },
    }),
  );
  await press(/^Date, /);
  await fireEvent.changeText(
    await screen.findByDisplayValue(/^\d\d\/\d\d\/\d{4}$/),
    '23/01/2027',
  );
  await turn();
  await press('Done');
  await turn();
  expect(screen.getByLabelText('Date, 23 Jan 2027')).toBeOnTheScreen();
});
