import { fireEvent, screen } from '@testing-library/react-native';
import { buildTeam, draftMatch, liveMatch } from '../../../test/builders';
import { press, type } from '../../../test/hands';
import { renderApp } from '../../../test/renderApp';
import { renderMatch } from '../../../test/setupScreen';
import { resize, turn } from '../../../test/turn';

const tapOn = async testID =>
  fireEvent.press((await screen.findAllByTestId(testID))[0]);

const PLACES = {
  team: () => renderApp({ teams: [buildTeam()] }).then(() => tapOn('team-row')),
  setup: () => renderMatch(draftMatch()),
  live: () => renderApp(liveMatch().at('5:00').data),
  interval: () => renderApp(liveMatch().endPeriod().data),
  summary: () => renderMatch(liveMatch().finish()),
};

/** A button's name, a [name, role], or a #testID. */
const take = step =>
  step[0] === '#' ? tapOn(step.slice(1)) : press(...[step].flat());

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
  ])('%s, %j keeps its %s', async (place, steps, field, text) => {
    await resize(width, height);
    await PLACES[place]();
    for (const step of steps) {
      await take(step);
    }
    await type(field, text);
    await turn();
    expect(screen.getByLabelText(field)).toHaveDisplayValue(text);
    await turn();
    expect(screen.getByLabelText(field)).toHaveDisplayValue(text);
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
