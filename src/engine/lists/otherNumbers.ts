// The numbers beside a name that are no shirt.
import { MONTH_NAME } from './dates';

export const CONTACT =
  /\S{1,64}@\S+\.\S+|(?:https?:|www\.)\S+|\(?\b\d\d\)? 9\d{4}-\d{4}|(?:\+\d{1,3} ?)?\b\d{3}(?:[ .-]?\d){5,}(?:-?[A-Z]\b)?|\+\d[\d ]{7,}/g;

export const TIME = /\b\d{1,2}(?:[:.h]\d\d ?(?:[ap]m|h)?|h| ?[ap]m)\b/gi;

const AMOUNTS = [
  // A fee, a share or a measure: "5,50 €", "100%", "10' late", "1,75 m".
  /\b\d{1,4}(?:[.,]\d\d?)? ?(?:[%'’]|[€$£](?! \d)|euros?|eur|reais|°[CF]|µm|m[23])/,
  /(?:\b\d[.,]|(?<=\b\d,))\d\d ?m/,
  /(?:R?\$|[€£])\d+(?:[.,]\d\d)?|\bc\/u|(?:\b\d+[.,]|(?<=\d,))[05]0/,
  /\b1\/2/,
  // An age, a size or a tally.
  /\b\d+ (?:years?(?: old)?|yrs|a[nñ]os|kg|cm|mins?|goals|goles|golos)/,
  /\b(?:age|edad|idade|size|talla|tamanho|tam)[.:]? (?:\d+|[smlpgx]{1,3})/,
  // A day without its year.
  /\b\d\d?\/\d\d/,
  new RegExp(`\\b\\d\\d? de ${MONTH_NAME}`),
  // Friends who come along.
  /\+ ?\d(?: (?:friends?|amig[oa]s?))?(?= *(?:[),;]|$))/,
  // An age group, a half or a class at school.
  /\bsub[- ]?\d\d?/,
  /\b\d(?:[º°ª]|st|nd|rd|th) (?:half|parte|tiempo|tempo|grade|year|curso|ano|eso|primaria)/,
  /\b\d[º°ª][A-F](?!\.)/,
];

export const AMOUNT = new RegExp(
  `(?:${AMOUNTS.map(({ source }) => source).join('|')})(?![\\wÀ-ÿ])`,
  'gi',
);
