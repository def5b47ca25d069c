import { catalogueOf } from './catalogue';

export const addAxe = page =>
  page.addInitScript({ path: require.resolve('axe-core/axe.min.js') });

/** Runs in the page. */
export async function seriousFaults(rules) {
  const { violations } = await window.axe.run({
    ...rules,
    resultTypes: ['violations'],
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

/** Runs in the page. Text that is clipped, breaks inside a word, or leaves its button or the screen. */
function cutTexts() {
  const CONTROLS = '[role=button], [role=tab], [role=radio], [role=checkbox]';
  const boxesOf = (node, start = 0, end = node.length) => {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()];
  };
  const scrollsSideways = element =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' ||
      scrollsSideways(element.parentElement));
  const isWithin = (box, { left, right, top, bottom }) =>
    box.left > left - 1 &&
    box.right < right + 1 &&
    box.top > top - 3 &&
    box.bottom < bottom + 3;

  function isCut(node) {
    const element = node.parentElement;
    const control = element.closest(CONTROLS)?.getBoundingClientRect();
    const words = [...node.data.matchAll(/\p{L}+/gu)].map(
      ({ 0: word, index }) => boxesOf(node, index, index + word.length),
    );
    const fits = box =>
      (!control || isWithin(box, control)) &&
      (box.right <= document.body.clientWidth || scrollsSideways(element));
    return (
      element.scrollWidth > element.clientWidth ||
      element.scrollHeight > element.clientHeight + 8 ||
      words.some(boxes => boxes.length > 1 || !boxes.every(fits))
    );
  }

  return [...document.querySelectorAll('[dir=auto]')]
    .filter(element => element.checkVisibility({ opacityProperty: true }))
    .flatMap(element => [...element.childNodes])
    .filter(node => node instanceof Text && isCut(node))
    .map(node => node.data);
}

/** The app's own words that are cut. A name may be of any length, and ends in an ellipsis. */
export async function cutLabels({ page, language }) {
  const texts = await page.evaluate(cutTexts);
  return texts.filter(text => catalogueOf(language).ownWords.test(text));
}
