/** Runs in the page. Scales text as a phone's text size does, within each Text's own limit. */
export function enlargeText(scale) {
  for (const element of document.querySelectorAll(
    '[dir="auto"]:not([data-enlarged])',
  )) {
    let limit;
    let fiber =
      element[Object.keys(element).find(key => key.startsWith('__reactFiber'))];
    for (let depth = 0; fiber && depth < 6 && !limit; depth += 1) {
      const { allowFontScaling, maxFontSizeMultiplier } =
        fiber.memoizedProps ?? {};
      limit = allowFontScaling === false ? 1 : maxFontSizeMultiplier;
      fiber = fiber.return;
    }
    const { fontSize, lineHeight } = getComputedStyle(element);
    const factor = Math.min(scale, limit ?? scale);
    element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    element.dataset.enlarged = 'true';
  }
}
