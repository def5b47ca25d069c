import Color from 'color';
import { darkColors, lightColors } from '../tokens/colors';

const TEXT_ON = {
  page: ['text', 'textSecond', 'action', 'danger'],
  card: ['text', 'textSecond', 'action', 'danger'],
  inset: ['text', 'textSecond'],
  actionTint: ['text', 'textSecond', 'action'],
  slab: ['onSlab', 'onSlabSecond', 'signal', 'amber', 'alarm'],
  action: ['onAction'],
  danger: ['onDanger'],
  paper: ['ink', 'inkSecond'],
  ink: ['signal', 'alarm', 'actionOnSlab'],
  white: ['guest', 'keeper', 'win', 'draw', 'loss', 'courtArea'],
  violetTint: ['violet'],
  blueTint: ['blue'],
  redTint: ['red'],
};

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])(
  'every pairing in the %s theme has a contrast of 4.5:1',
  (_theme, colors) => {
    const weak = Object.entries(TEXT_ON).flatMap(([ground, inks]) =>
      inks
        .filter(ink => Color(colors[ink]).contrast(Color(colors[ground])) < 4.5)
        .map(ink => `${ink} and ${ground}`),
    );
    expect(weak).toEqual([]);
  },
);
