import { activateLanguage } from '../src/i18n/language';

activateLanguage();
