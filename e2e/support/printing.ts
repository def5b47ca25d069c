/** Taps its way to a PDF, then closes the app and shows what went to the print dialog. Returns its name. */
export async function showExport(app, taps = ['Export PDF']) {
  // The report is printed from a new frame, which runs this first.
  await app.page.addInitScript(() => {
    window.print = () => {
      const { srcdoc, title } = window.frameElement;
      window.top.printed = { html: srcdoc, name: title };
    };
  });
  await app.tap(...taps);
  const printed = await app.page.waitForFunction(() => window.printed);
  const { html, name } = await printed.jsonValue();
  await app.write([]);
  await app.page.setContent(html);
  return name;
}
