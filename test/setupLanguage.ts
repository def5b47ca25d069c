import { activatePack } from '../src/i18n/language';
import * as english from '../src/i18n/locales/en';

jest.mock('../src/i18n/device', () => ({
  ...jest.requireActual('../src/i18n/device'),
  __esModule: true,
  deviceLocale: () => 'en-GB',
}));

activatePack('en', english);
