/** What stands before a name as "a)", "IV.", "B -" or "1.2" does. */
const MARK = /^ *\(?([a-z]|[ivx]+|\d\.\d\d?)(?:[.:)]| +[-–—]|(?<=\d) )/gim;
/** "a) Rui", "b. Leo" and a word processor's "o Gil" need no others to show that they are no initials. */
const PLAIN_MARK = /^ *(?:[A-Za-z]\)|(?:[a-z]\.|[ox]) +(?=[A-ZÀ-Þ]))/gm;
const UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];

/** Whether a place starts a count, or follows the one before it. */
export const countsOn = (place: number, at: number, places: number[]) =>
  place === 1 || place - 1 === places[at - 1];

function romanPlace(mark: string) {
  const units = mark.replace(/^x+/, '');
  return (mark.length - units.length) * 10 + UNITS.indexOf(units);
}

const SERIES: { placeOf: (mark: string) => number; least: number }[] = [
  // Two initials may be A and B by chance.
  { placeOf: mark => parseInt(mark, 36) - 9, least: 3 },
  { placeOf: romanPlace, least: 2 },
  { placeOf: mark => Number(mark.split('.')[1]), least: 2 },
];

/** Turns letters and numerals that only count the lines into bullets. The initial of "C. Vidal" stays. */
export function withoutLettering(text: string) {
  const marks = [...text.matchAll(MARK)].map(([, mark = '']) =>
    mark.toLowerCase(),
  );
  const isLettered = SERIES.some(({ placeOf, least }) => {
    const places = marks.map(placeOf);
    // Initials in alphabetical order repeat.
    const repeats = places.some((place, at) => place === places[at - 1]);
    return places.includes(least) && places.every(countsOn) && !repeats;
  });
  return text.replace(isLettered ? MARK : PLAIN_MARK, '- ');
}
