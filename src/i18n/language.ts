import './pluralRules';
import { i18n } from '@lingui/core';
import { messages } from './locales/en.po';

/** Comes before any sentence is worded. */
export const activateLanguage = () =>
  i18n.loadAndActivate({ locale: 'en', messages });
