import { screen, within } from '@testing-library/react-native';
import { draftMatch } from '../../../../test/builders';
import { renderMatch } from '../../../../test/setupScreen';
import { lightColors } from '../../../design-system/tokens/colors';

const tokenIn = async (slot, name) =>
  within(await screen.findByTestId(`slot-${slot}`)).getByText(name).parent;

test('a reopened draft greys the starter who has been injured, and not a fit one', async () => {
  const draft = draftMatch();
  draft.team.players.find(({ number }) => number === 7).availability =
    'injured';
  await renderMatch(draft);
  expect(await tokenIn('LW', 'Iker')).toHaveStyle({
    backgroundColor: lightColors.hairline,
    borderStyle: 'dashed',
  });
  expect(await tokenIn('PIV', 'Dani')).toHaveStyle({
    backgroundColor: lightColors.paper,
  });
});
