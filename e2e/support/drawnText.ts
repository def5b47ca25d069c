/** Runs in the page. Each word under `root`, with a box for each line that it is drawn on. */
function wordsUnder(root) {
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const words = [];
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    const edge =
      getComputedStyle(element).overflowX === 'hidden'
        ? element.getBoundingClientRect().right
        : Infinity;
    for (const { 0: text, index } of node.data.matchAll(/[^\s\p{Cf}]+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + text.length);
      // A font's box is taller than its letters, so that those of close lines would meet.
      const boxes = [...range.getClientRects()]
        .map(({ left, right, top, bottom, height }) => ({
          left,
          right: Math.min(right, edge),
          top: top + height / 6,
          bottom: bottom - height / 6,
        }))
        .filter(({ left, right }) => left < right);
      words.push({ text, boxes });
    }
  }
  return words.filter(({ boxes }) => boxes.length > 0);
}

export async function drawnWords(locator) {
  await locator.evaluate(() => document.fonts.ready);
  return locator.evaluate(wordsUnder);
}

/** One line's words, from left to right as they are drawn. */
export const leftToRight = async locator =>
  (await drawnWords(locator))
    .sort((a, b) => a.boxes[0].left - b.boxes[0].left)
    .map(({ text }) => text);

/** Words closer than this read as one. */
const LEAST_GAP = 1;

const touch = (a, b) =>
  a.left < b.right + LEAST_GAP &&
  b.left < a.right + LEAST_GAP &&
  a.top < b.bottom &&
  b.top < a.bottom;

/** The pairs of words that are drawn over, or run into, each other. */
export async function overprinted(locator) {
  const boxes = (await drawnWords(locator)).flatMap(word =>
    word.boxes.map(box => ({ ...box, word })),
  );
  return boxes.flatMap((box, index) =>
    boxes
      .slice(index + 1)
      .filter(other => other.word !== box.word && touch(box, other))
      .map(other => `${box.word.text} | ${other.word.text}`),
  );
}
