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
  const boxesOf = (node, start, end) => {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()];
  };
  const scrollsSideways = element =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' ||
      scrollsSideways(element.parentElement));
  const spans = (outer, box, margin) =>
    box.left >= outer.left + margin && box.right <= outer.right - margin;

  function isCut(node) {
    const element = node.parentElement;
    const frame = element.getBoundingClientRect();
    const { overflowX, backgroundColor } = getComputedStyle(element);
    // A tag has a fill of its own, and may hang over its token's edge.
    const isTag = backgroundColor !== 'rgba(0, 0, 0, 0)';
    const control = !isTag && element.closest(CONTROLS);
    const fits = box =>
      (overflowX === 'visible' || spans(frame, box, -0.02)) &&
      (!control ||
        spans(
          control.getBoundingClientRect(),
          box,
          control.clientLeft - 0.02,
        )) &&
      (box.right <= document.body.clientWidth || scrollsSideways(element));
    return (
      element.scrollHeight > element.clientHeight + 8 ||
      (control && frame.height > control.offsetHeight) ||
      [...node.data.matchAll(/[\p{L}\d]+/gu)]
        .map(({ 0: word, index }) => boxesOf(node, index, index + word.length))
        .some(boxes => boxes.length > 1 || !boxes.every(fits))
    );
  }

  // The strip's detail takes only what room a name leaves.
  return [
    ...document.querySelectorAll('[dir=auto]:not([data-testid=latest-detail])'),
  ]
    .filter(element => element.checkVisibility({ opacityProperty: true }))
    .flatMap(element => [...element.childNodes])
    .filter(node => node instanceof Text && isCut(node))
    .map(node => node.data);
}

/** The app's own words that are cut. A name may be of any length, and ends in an ellipsis. */
export async function cutLabels({ page, language }) {
  const texts = await page.evaluate(cutTexts);
  return texts.filter(catalogueOf(language).isOwnWords);
}
