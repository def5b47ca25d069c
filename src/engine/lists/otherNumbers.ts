// The numbers beside a name that are no shirt.

export const CONTACT =
  /\S{1,64}@\S+\.\S+|(?:https?:|www\.)\S+|(?:\+\d{1,3} ?)?\b\d{3}(?:[ .-]?\d){5,}|\+\d[\d ]{7,}/g;

export const TIME = /\b\d{1,2}(?:[:.h]\d\d ?(?:[ap]m|h)?|h| ?[ap]m)\b/gi;

const AMOUNTS = [
  // A fee, a share or a measure: "5,50 €", "100%", "10' late", "1,75 m".
  /\b\d{1,4}(?:[.,]\d\d?)? ?(?:[%'’]|[€$£](?! \d)|euros?|eur|reais|°[CF]|µm|m[23])/,
  /(?:\b\d[.,]|(?<=\b\d,))\d\d ?m/,
  /\b(?:50\/50|1\/2)/,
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
