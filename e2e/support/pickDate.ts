import { expect } from './app';

/** Types a day ("31/12/2026") into the dialog of the date field with this label. */
export async function pickDate(app, label, day) {
  await app.tap(app.button(new RegExp(`^${label}, `)));
  const dialog = app.role('dialog', label);
  await dialog.getByRole('textbox').fill(day);
  await app.tap('Done');
  await expect(dialog).toBeHidden();
}
