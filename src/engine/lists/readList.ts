import compact from 'lodash/compact';
import sumBy from 'lodash/sumBy';
import truncate from 'lodash/truncate';
import { LIMITS } from '../../domain/limits';
import { accept, refuse, type Outcome } from '../outcome';
import { withoutSenders } from './chat';
import { cleanText, wordsOf } from './cleanText';
import { dateReadings, orderShownBy, type DateOrder } from './dates';
import { holdsForMost, isPlayer, type Finding } from './finding';
import { takeKitSizes } from './kitSizes';
import { countsOn, withoutLettering } from './lettering';
import { takeShirt } from './mention';
import { readMessage, type CommaReading } from './message';
import { tidyName } from './names';
import { readBareTable, readHeadedTable } from './table';

type NumberReading = 'shirts' | 'order';

/** The ways in which one list can be read. */
export type Readings = {
  numbers?: NumberReading;
  dates?: DateOrder;
  commas?: CommaReading;
};

export type Entry = Omit<Finding, 'leadingNumber' | 'born'>;

export type List = {
  entries: Entry[];
  /** Where the list reads two ways, the way that it has been read. */
  open: Readings;
  ignoredColumns: string[];
};

/** Far more than a full squad with its headings and chatter takes. */
const MOST_LINES = 1000;
const LONGEST_LINE = 6000;

export const listTooLarge = () =>
  refuse({ code: 'listTooLarge', limitMb: LIMITS.listBytes / 2 ** 20 });

const listTooLong = () => refuse({ code: 'listTooLong', limit: LIMITS.squad });

type Found = {
  findings: Finding[];
  places: number[];
  ignoredColumns: string[];
  hasHeadings?: boolean;
  commas?: CommaReading;
};

/** Without headings, only the list as a whole shows what a letter beside a name means. */
function readUnheaded(text: string, commas?: CommaReading): Found {
  const { rest, sizes } = takeKitSizes(withoutLettering(text));
  const table = readBareTable(rest);
  return {
    ...(table ?? readMessage(rest, commas)),
    ignoredColumns: compact([...(table?.ignoredColumns ?? []), sizes]),
  };
}

/** What the numbers before the names are likely to be, and whether the list leaves any doubt. */
function judgeNumbers({ places, findings, hasHeadings }: Found): {
  likely: NumberReading;
  isOpen?: boolean;
} {
  const numbered = findings.filter(each => each.leadingNumber !== undefined);
  if (numbered.length === 0 || !holdsForMost(places, countsOn)) {
    return { likely: 'shirts' };
  }
  if (!places.every(countsOn)) {
    return { likely: 'shirts', isOpen: true };
  }
  const restarts = places.lastIndexOf(1) > 0;
  if (restarts || holdsForMost(numbered, ({ number }) => number)) {
    return { likely: 'order' };
  }
  return { likely: hasHeadings ? 'shirts' : 'order', isOpen: true };
}

function settle(
  { leadingNumber, born, ...finding }: Finding,
  numbers: NumberReading,
  birthDate: string | undefined,
): Entry {
  const { kind, name } = finding;
  const entry = {
    ...finding,
    name: truncate(kind === 'other' ? name : tidyName(name), {
      length: LIMITS.name,
      omission: '…',
    }),
    birthDate,
    ignored: [...finding.ignored, (!birthDate && born) || ''].filter(
      words => wordsOf(words).length > 0,
    ),
  };
  if (numbers === 'shirts' && leadingNumber !== undefined) {
    takeShirt(entry, String(leadingNumber));
  }
  return entry;
}

/** Reads a squad from a message or a table. `chosen` settles what the list itself leaves open. */
export function readList(
  written: string,
  chosen: Readings,
  now: number,
): Outcome<List> {
  if (written.length > LIMITS.listBytes) {
    return listTooLarge();
  }
  const text = withoutSenders(cleanText(written)).replace(/^sep=.\n/, '');
  const lines = text.split('\n');
  if (
    lines.filter(line => /[^\s,;"]/.test(line)).length > MOST_LINES ||
    lines.some(line => line.length > LONGEST_LINE)
  ) {
    return listTooLong();
  }
  const found: Found =
    readHeadedTable(text) ?? readUnheaded(text, chosen.commas);
  const { findings, commas, ignoredColumns } = found;
  if (findings.filter(isPlayer).length > LIMITS.squad) {
    return listTooLong();
  }

  const { likely, isOpen } = judgeNumbers(found);
  const numbers = (isOpen && chosen.numbers) || likely;
  const dates = findings.map(({ born }) =>
    born ? dateReadings(born, now) : {},
  );
  const shownOrder = orderShownBy(dates);
  const order = shownOrder ?? chosen.dates ?? 'dayFirst';
  return accept({
    entries: findings.map((finding, at) => {
      const date = dates[at] ?? {};
      const birthDate = date[order] ?? date.dayFirst ?? date.monthFirst;
      return settle(finding, numbers, birthDate);
    }),
    open: {
      numbers: isOpen ? numbers : undefined,
      dates: shownOrder ? undefined : order,
      commas,
    },
    ignoredColumns,
  });
}

/** How much a text says of players, which tells a squad's sheet from a workbook's notes. */
export function countFacts(text: string, now: number) {
  const list = readList(text, {}, now);
  return sumBy(
    list.ok ? list.value.entries.filter(isPlayer) : [],
    ({ name, number, position, birthDate }) =>
      compact([name, number, position, birthDate]).length,
  );
}
