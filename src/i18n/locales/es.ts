export { es as calendar } from 'date-fns/locale/es';
export { messages } from './es.po';
