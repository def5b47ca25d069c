export const scrollTo = (app, name) =>
  app.role('heading', name).evaluate(heading => heading.scrollIntoView());

/** Opens a finished match from the Matches tab. */
export async function openSummary(app, { data, now }) {
  const settings = { ...data.settings, openMatchId: undefined };
  await app.open({ ...data, settings }, { now });
  await app.tap(app.tab('Matches'), app.id('match-row'));
  await app.button('Export PDF').waitFor();
}
