import { msg, t } from '@lingui/core/macro';
import { wordsFor } from '../i18n/phrases';

export const saveFailedText = () =>
  t`Could not save. Your changes are kept and will be tried again.`;

export const unreadableText = wordsFor({
  settings: msg`The settings could not be read. Nothing has been overwritten.`,
  team: msg`A team could not be read. Nothing has been overwritten.`,
  match: msg`A match could not be read. Nothing has been overwritten.`,
  list: msg`Your data could not be read. Nothing has been overwritten.`,
});

export const noAnswerText = () =>
  t`This device’s storage did not answer. Your teams and matches have been left untouched.`;
