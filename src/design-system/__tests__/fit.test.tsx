import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { followFieldInUse } from '../components/fieldInUse';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { TextField } from '../components/TextField';
import { ask } from '../overlays/confirmation';
import { FormModal } from '../overlays/FormModal';
import { OverlayHost } from '../overlays/OverlayHost';
import { press } from '../../../test/hands';

const around = view => (view ? [view, ...around(view.parent)] : []);
const scrolls = view =>
  around(view).some(({ type }) => /ScrollView/.test(type));

async function show(width, height, content) {
  const window = { width, height, scale: 3, fontScale: 1 };
  Dimensions.set({ window, screen: window });
  await render(<OverlayHost>{content}</OverlayHost>);
}

const moveKeyboard = way =>
  act(async () =>
    DeviceEventEmitter.emit(`keyboardDid${way}`, {
      endCoordinates: { screenX: 0, screenY: 183, width: 844, height: 207 },
    }),
  );

const FORM = {
  footer: <Button label="Save" />,
  children: <TextField label="Name" />,
};

describe.each([
  ['a screen', <Screen {...FORM} header={<Header title="Player" />} />],
  ['a form over a screen', <FormModal {...FORM} title="Player" />],
])('%s with the keyboard up', (_, form) => {
  const ends = () => ['Player', 'Save'].map(words => screen.getByText(words));

  test('gives all its room to the fields on its side, where the field keeps the keyboard', async () => {
    await show(844, 390, form);
    const field = await screen.findByLabelText('Name');
    await moveKeyboard('Show');
    expect(ends().map(scrolls)).toEqual([true, true]);
    expect(field).toBeOnTheScreen();
    await moveKeyboard('Hide');
    expect(ends().map(scrolls)).toEqual([false, false]);
  });

  test('keeps its title and button in view upright', async () => {
    await show(390, 844, form);
    await screen.findByLabelText('Name');
    await moveKeyboard('Show');
    expect(ends().map(scrolls)).toEqual([false, false]);
    await moveKeyboard('Hide');
  });
});

test('a screen that scrolls by itself puts its title and button away while the keyboard needs the room', async () => {
  const header = <Header title="Player" />;
  await show(844, 390, <Screen {...FORM} header={header} scrolls={false} />);
  await moveKeyboard('Show');
  expect(screen.queryAllByText(/Player|Save/)).toHaveLength(0);
  await moveKeyboard('Hide');
  expect(screen.queryAllByText(/Player|Save/)).toHaveLength(2);
});

test.each([
  ['below', 300, 70, [228]],
  ['above', 60, 70, [52]],
  ['inside', 120, 70, []],
  ['taller than', 300, 200, [300]],
])(
  'a field %s the 150 points that the keyboard leaves is shown with the least scrolling',
  (_, top, height, offsets) => {
    const { fields, scrollerProps } = followFieldInUse();
    const scrollTo = jest.fn();
    scrollerProps.ref.current = { scrollTo, getInnerViewRef: () => ({}) };
    const resize = to =>
      scrollerProps.onLayout({ nativeEvent: { layout: { height: to } } });
    const field = {
      current: { measureLayout: (__, answer) => answer(0, top, 300, height) },
    };
    resize(600);
    fields.enter(field);
    scrollerProps.onScroll({ nativeEvent: { contentOffset: { y: 100 } } });

    resize(150);
    fields.leave(field);
    resize(50);
    expect(scrollTo.mock.calls.map(([{ y }]) => y)).toEqual(offsets);
  },
);

test.each([
  [360, 640, 312],
  [1180, 820, 400],
])(
  'at %i×%i every layer of a confirmation is %i wide, and its third way answers',
  async (width, height, points) => {
    await show(width, height);
    let answer;
    await act(async () => {
      answer = ask({
        title: 'Restore?',
        confirm: 'Keep mine',
        alternative: 'Replace',
        third: 'Keep both',
      });
    });
    const widths = around(await screen.findByLabelText('Restore?'))
      .map(({ props }) => StyleSheet.flatten(props.style))
      .flatMap(style => [style?.width ?? [], style?.maxWidth ?? []].flat());
    expect(new Set(widths)).toEqual(new Set([points]));

    await press('Keep both');
    expect(await answer).toBe('third');
  },
);
