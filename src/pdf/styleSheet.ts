import { lightColors as colors } from '../design-system/tokens/colors';
import type { Paper } from '../platform/pdf';
import type { Html } from './html';

const FACES = {
  reading: { file: 'Barlow-Medium', weight: 500 },
  bold: { file: 'Barlow-Bold', weight: 700 },
  condensed: { file: 'BarlowCondensed-SemiBold', weight: 600 },
  heavy: { file: 'BarlowCondensed-Bold', weight: 700 },
};

// The weight is for the system's font, which stands in for scripts that Barlow lacks.
const font = (face: keyof typeof FACES) =>
  `font-family: '${FACES[face].file}', system-ui, sans-serif; font-weight: ${FACES[face].weight};`;

// With `swap`, a page that is printed before a font has loaded still has its text.
const fontFaces = ({ fontUrl }: Paper) =>
  Object.values(FACES)
    .map(
      ({ file, weight }) =>
        `@font-face { font-family: '${file}'; font-weight: ${weight}; src: url("${fontUrl(file)}"); font-display: swap; }`,
    )
    .join('\n');

const BASE = `
* { margin: 0; padding: 0; box-sizing: border-box; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { ${font('reading')} font-size: 12px; line-height: 16px; color: ${colors.text}; font-variant-numeric: tabular-nums; }
b, th, .words, .note { word-break: break-word; }
b, th { ${font('bold')} text-align: left; }
h1, h2, .score, .figure, .tag, .card, .crest { ${font('heavy')} }
h1, h2, .tag, .eyebrow { text-transform: uppercase; letter-spacing: 0.03em; }
.eyebrow, .number, .stints, .chart { ${font('condensed')} }
.eyebrow, .number, .stints, .second, .note, .key { color: ${colors.textSecond}; }
.figure { font-size: 15px; white-space: nowrap; }
.right { text-align: right; }
.note { margin-top: 5px; font-size: 11px; line-height: 14px; }
.tag { padding: 0 4px; border-radius: 3px; font-size: 11px; white-space: nowrap; color: ${colors.white}; background: ${colors.ink}; }
.guest { background: ${colors.guest}; }
.card { display: inline-block; width: 11px; border: 1px solid; border-radius: 2px; font-size: 10px; line-height: 13px; text-align: center; color: ${colors.ink}; }
.yellow { background: ${colors.signal}; }
.red { background: ${colors.alarm}; }`;

const HEAD = `
article + article { page-break-before: always; }
header { display: flex; align-items: center; height: 36px; }
h1 { margin: 0 24px 0 8px; font-size: 26px; line-height: 30px; white-space: nowrap; }
.subject { flex: 1; min-width: 0; font-size: 13px; }
.subject > * { display: block; overflow: hidden; text-align: right; white-space: nowrap; text-overflow: ellipsis; }
.rombo { flex: none; width: 30px; height: 30px; }
.slab { display: flex; align-items: center; margin-top: 8px; padding: 12px 16px; border-radius: 8px; text-align: center; color: ${colors.onSlab}; background: ${colors.slab}; }
.slab .eyebrow { font-size: 13px; color: ${colors.onSlabSecond}; }
.slab .figure, .draw { color: ${colors.onSlab}; }
.outcome { display: inline-block; }
.win { color: ${colors.actionOnSlab}; }
.loss { color: ${colors.alarm}; }
.side { flex: 1; min-width: 0; font-size: 17px; line-height: 20px; }
.crest { display: block; width: 60px; height: 60px; margin: 0 auto 4px; }
.result { width: 240px; }
.record { width: 430px; }
.record .columns { justify-content: space-around; margin-bottom: 8px; }
.record .figure { font-size: 42px; line-height: 46px; }
.score { font-size: 64px; line-height: 66px; white-space: nowrap; }
.periods > span { margin: 0 6px; white-space: nowrap; }
dl { display: flex; flex-wrap: wrap; }
dl div { flex: auto; min-width: 82px; margin-top: 10px; padding: 0 8px; border-left: 2px solid ${colors.ink}; }
dd { font-size: 13px; }`;

const SECTIONS = `
section { padding-top: 16px; }
tr, li { page-break-inside: avoid; }
h2 { padding-bottom: 5px; font-size: 17px; line-height: 20px; white-space: nowrap; page-break-after: avoid; }
.ruled { border-bottom: 2px solid ${colors.frame}; }
.heading { display: flex; align-items: baseline; }
.heading h2 { flex: 1; }
.key { margin-left: 14px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
.key .chart { margin-right: 3px; }
.frame { border: 2px solid ${colors.frame}; border-radius: 8px; background: ${colors.card}; }
.padded { padding: 8px 12px; }
.chart { vertical-align: middle; fill: ${colors.textSecond}; }
.frame .chart { display: block; width: 100%; height: auto; }
th { padding-right: 6px; }
table { width: 100%; border-collapse: collapse; }
.number { width: 20px; font-size: 14px; }
.rotation td { padding: 2px 0; }
.sides td { padding: 2px 0; text-align: center; }
.sides .figure { width: 6%; }
.bar { width: 35%; }
.bar div { height: 9px; background: ${colors.textSecond}; }
.bar .for { margin-left: auto; background: ${colors.action}; }
.track { width: 62%; }
.rotation .right { width: 1%; padding-left: 8px; white-space: nowrap; }
.players td { padding: 4px 0; text-align: center; }
.players tbody tr { border-top: 1px solid ${colors.hairline}; }
.players .number { width: 34px; }
.players .part { width: 60px; text-align: left; }
.players thead .part { width: auto; }
.count { width: 44px; }
.players tr.total { border-top: 2px solid ${colors.frame}; }`;

const EVENTS = `
.columns { display: flex; justify-content: space-between; }
ol { width: 48.2%; }
li { display: flex; align-items: center; padding: 4px 0; border-bottom: 1px solid ${colors.hairline}; }
.period { justify-content: center; background: ${colors.inset}; }
.minute { width: 26px; }
.mark { display: flex; justify-content: center; width: 22px; }
.words { flex: 1; padding: 0 6px; }
.words .second::before { content: '· '; }
.flag { display: block; color: ${colors.danger}; }
.words:first-child { padding-left: 0; }
.stacked .second { display: block; }
.stacked .second::before { content: none; }
.goal { width: 9px; height: 9px; border: 2px solid ${colors.textSecond}; transform: rotate(45deg); }
.miss { width: 12px; height: 12px; stroke: ${colors.danger}; stroke-width: 2; }
.ours { border-color: ${colors.action}; background: ${colors.action}; }`;

export const styleSheet = (paper: Paper): Html => ({
  markup: `<style>
@page { size: A4; margin: ${paper.marginPt}pt; }
${fontFaces(paper)}${BASE}${HEAD}${SECTIONS}${EVENTS}
</style>`,
});
