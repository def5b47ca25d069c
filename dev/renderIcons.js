// Draws both phones' icons and launch marks from assets/mark.svg: `node dev/renderIcons.js`.
const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { findChromium } = require('../scripts/chromium');
const { root } = require('../scripts/run');

const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LAUNCH_MARK = 112;

const NO_TILE = 'rect { display: none }';
const SQUARE_TILE = 'rect { rx: 0 }';
const SILHOUETTE = `${NO_TILE} circle { fill: #000 } polygon { fill: none; stroke: #000 }`;

// Each is a square of `canvas` points, with the mark `mark` points wide at its centre.
const ANDROID = [
  { kind: 'mipmap', name: 'ic_launcher', canvas: 48, mark: 44 },
  // A launcher may crop an adaptive icon to a circle of 66.
  ...Object.entries({ foreground: NO_TILE, monochrome: SILHOUETTE }).map(
    ([layer, css]) => ({
      kind: 'mipmap',
      name: `ic_launcher_${layer}`,
      canvas: 108,
      mark: 68,
      css,
    }),
  ),
  // Android 12 stretches a launch icon to 288, and crops it to a circle of 192.
  { kind: 'drawable', name: 'launch_mark', canvas: 288, mark: LAUNCH_MARK },
].flatMap(({ kind, name, ...picture }) =>
  Object.entries(DENSITIES).map(([density, scale]) => ({
    ...picture,
    scale,
    file: `android/app/src/main/res/${kind}-${density}/${name}.png`,
  })),
);

const CATALOG = 'ios/Rombo/Images.xcassets';
const IOS = [
  // iOS rounds the corners itself, and the App Store refuses transparency.
  {
    file: `${CATALOG}/AppIcon.appiconset/AppIcon.png`,
    canvas: 1024,
    mark: 1024,
    scale: 1,
    css: SQUARE_TILE,
  },
  ...[2, 3].map(scale => ({
    file: `${CATALOG}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    canvas: LAUNCH_MARK,
    mark: LAUNCH_MARK,
    scale,
  })),
];

async function render(pictures) {
  const svg = fs.readFileSync(path.join(root, 'assets/mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { file, canvas, mark, scale, css = '' } of pictures) {
    const side = canvas * scale;
    await page.setViewportSize({ width: side, height: side });
    await page.setContent(`<style>
      body { display: grid; place-items: center; height: 100vh; margin: 0 }
      svg { width: ${mark * scale}px }
      ${css}
    </style>${svg}`);
    await page.screenshot({
      path: path.join(root, file),
      omitBackground: true,
    });
  }
  await browser.close();
}

render([...ANDROID, ...IOS]);
