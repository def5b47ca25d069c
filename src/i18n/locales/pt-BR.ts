export { ptBR as calendar } from 'date-fns/locale/pt-BR';
export { messages } from './pt-BR.po';
