/** Opens a finished match from the Matches tab. */
export async function openSummary(app, { data, now }) {
  const settings = { ...data.settings, openMatchId: undefined };
  await app.open({ ...data, settings }, { now });
  await app.tap(app.tab('Matches'), app.id('match-row'));
  await app.button('Export PDF').waitFor();
}

/** Taps Export PDF, and returns the HTML that goes to the print dialog. Call `watchPrinting` before opening the app. */
export async function exportedHtml(app) {
  await app.tap('Export PDF');
  const printed = await app.page.waitForFunction(() => window.printed);
  return printed.jsonValue();
}

export const watchPrinting = app =>
  app.page.addInitScript(() => {
    window.print = () => {
      window.top.printed = window.frameElement.srcdoc;
    };
  });
