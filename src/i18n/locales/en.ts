export { enGB as calendar } from 'date-fns/locale/en-GB';
export { messages } from './en.po';
