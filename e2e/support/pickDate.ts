import { expect } from './app';

/** Types a day ("31/12/2026") into the dialog of the date field with this label. */
export async function pickDate(app, label, day) {
  await app.tap(app.button(new RegExp(`^${label}, `)), 'Type in date');
  await app.page.getByRole('dialog').last().getByRole('textbox').fill(day);
  const save = app.id('react-native-paper-dates-save');
  await app.tap(save);
  await expect(save).toBeHidden();
}
