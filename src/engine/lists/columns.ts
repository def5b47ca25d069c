import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import unzip from 'lodash/unzip';
import { foldText } from '../text';
import { wordsOf } from './cleanText';
import { DATE } from './dates';
import { holdsForMost } from './finding';
import { readMention } from './mention';
import { looksLikeName } from './names';
import { footIn, isIn, traitsOf } from './traits';
import { FOOTED_WORDS, SIDE_WORDS } from './vocabulary';

/** Headings about somebody or something else: "Parent name", "Shirt size", "Nº de licencia". */
const ELSEWHERE =
  /\b(parents?|guardians?|mothers?|fathers?|padres?|madre|tutora?|pai|mae|encarregado|responsavel|emergency|emergencia|contact|contacto|contato|size|talla|tamanho|phone|mobile|cell|tel|telefono|movil|telefone|telemovel|celular|whatsapp|e?mail|id|dni|nif|cpf|rg|cc|documento|passport|licen[cs]e|licencia|licenca|registration|member|membership|socio|ficha|place|lugar|local|country|pais|city|school|colegio|escola|user|goals|goles|golos|gols|games|matches|partidos|jogos)\b|^(team|club|coach) name$|^(nombre|nome) (del?|d[ao]) (equip[oae]|clube?|time)$/;

/** What a column holds, by its heading. The first that fits is taken. */
const HEADINGS = [
  ['staff', /\b(non ?player|no jugador|nao jogador|is staff)\b/],
  [
    'nickname',
    /\b(nick ?name|known as|apodo|alias|alcunha|(shirt|jersey) name|(name|nombre|nome) .*(shirt|jersey|camis\w+|deportivo))\b/,
  ],
  [
    'fullName',
    /\b(full ?name|(nombres?|nome) (completo|([ye] )?(apellidos?|apelidos?|sobrenome))|apellidos? (y )?nombres?|first (and )?last|name (and )?surname)\b/,
  ],
  [
    'lastName',
    /\b((last|family|second) ?name|surname|apellidos?\d?|apelidos?|sobrenome|ultimo nome)\b|^last$/,
  ],
  ['firstName', /\b((first|given) ?name|forename|primeiro nome)\b|^first$/],
  [
    'born',
    /^(?!(year|ano)\b|.* year$).*\b(birth\w*|born|dob|dn|fn|f?nac|nacimiento|nasc|nascimento|nacido|cumpleanos|aniversario)\b/,
  ],
  ['foot', /\b(foot|footed|pie|pierna|pe|perna|lateralidade?|perfil)\b/],
  [
    'position',
    /\b(pos|positions?|posicion|posiciones|posicao|posicoes|puesto|demarcacion)\b/,
  ],
  ['role', /^(role|rol|type|tipo|cargo|funcion|funcao)$/],
  ['captain', /\b(captain|capt|capitana?|capitao|capita)\b|^cap$/],
  ['keeper', /^(gk|goalkeeper|portero|goleiro|guarda redes)$/],
  [
    'shirt',
    /\b(shirt|jersey|dorsal|dorsales|camisola|camisa|camiseta|playera|(squad|kit|uniform|player) (number|no))\b/,
  ],
  [
    'number',
    /^(n|no|n o|nr|nro|num|number|numero)( (del?|do) (jugador|jogador|atleta))?$/,
  ],
  [
    'name',
    /\b(names?|nombres?|nomes?)\b|^(players?|athlete|jugador(a|es|as| a)?|jogador(a|es|as| a)?|atletas?|alumno|aluno)$/,
  ],
] as const;

export type Role = (typeof HEADINGS)[number][0];

/** Each column's role, or nothing for one that is not read. */
export type Columns = (Role | undefined)[];

const LONGEST_HEADING = 100;

function roleOf(heading: string) {
  const words = wordsOf(
    heading
      .slice(0, LONGEST_HEADING)
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .replace('#', ' number '),
  ).join(' ');
  return ELSEWHERE.test(words)
    ? undefined
    : HEADINGS.find(([, pattern]) => pattern.test(words))?.[0];
}

const NAMING: Columns = [
  'name',
  'fullName',
  'firstName',
  'lastName',
  'nickname',
];

/** A list of one column may still have its heading: "Nombre y apellidos". */
export const isNameHeading = (text: string) =>
  !text.includes(':') && NAMING.includes(roleOf(text));

/** "Position: Pivot" gives "Pivot". A side needs its word for a foot. */
export function withoutFieldName(line: string) {
  const [, field, value = ''] = /^([^:\d]+): *(\S.*)$/.exec(line) ?? [];
  const role = field && roleOf(field);
  if (!role || role === 'captain') {
    return line;
  }
  return role === 'foot' ? `${field} ${value}` : value;
}

const isFoot = (words: string[]) =>
  words.every(isIn(SIDE_WORDS, FOOTED_WORDS)) &&
  words.join('').length > 1 &&
  footIn(words);

const CONTENTS: [Role, (cell: string) => unknown][] = [
  ['born', cell => cell.match(DATE)],
  ['number', cell => /^#?\d{1,2}\.?$/.test(cell)],
  ['foot', cell => isFoot(wordsOf(cell))],
  ['position', traitsOf],
  ['name', cell => !/\d/.test(cell) && looksLikeName(readMention(cell).name)],
];

/** "Ativo" or a club looks like a name, but a few of them fill their column. */
const isCategory = (column: string[]) =>
  uniq(column).length * 2 < column.length;

/** For a table without headings: each column's role by what most of its cells hold. */
export function columnsByContent(rows: string[][]): Columns {
  const cells = unzip(rows).map(compact);
  const roles = cells.map(
    column => CONTENTS.find(([, fits]) => holdsForMost(column, fits))?.[0],
  );
  const nameAt = cells.findIndex(
    (column, at) => roles[at] === 'name' && !isCategory(column),
  );
  const isSplit =
    roles[nameAt + 1] === 'name' &&
    holdsForMost(cells[nameAt] ?? [], cell => !cell.includes(' '));
  // Beside ages, which repeat, and a count of the rows, the shirts are what is left.
  const [shirts] = sortBy(
    cells.filter((_, at) => roles[at] === 'number'),
    column => -uniq(column).length / column.length,
    column => column.every((cell, row) => parseInt(cell, 10) === row + 1),
  );
  return roles.map((role, at) => {
    if (role === 'name' && at !== nameAt) {
      return isSplit && at === nameAt + 1 ? 'lastName' : undefined;
    }
    return role === 'number' && cells[at] !== shirts ? undefined : role;
  });
}

/** An "Apelido" is a surname in Portugal. In Brazil it is a nickname, and many start as the name does. */
function areNicknames(rows: string[][], at: number, nameAt: number) {
  const opening = (cell = '') => foldText(cell).slice(0, 2);
  const alike = rows.filter(
    row =>
      row[nameAt]?.includes(' ') && opening(row[at]) === opening(row[nameAt]),
  );
  return alike.length > 1 && alike.length * 4 >= rows.length;
}

/** Undefined unless the row is one of headings. Names under an unknown heading are found by their look. */
export function columnsHeaded(
  row: string[],
  below: string[][],
): Columns | undefined {
  const columns = row.map(roleOf);
  if (columns.some(role => NAMING.includes(role))) {
    return columns.map((role, at) =>
      foldText(row[at] ?? '') === 'apelido' &&
      areNicknames(below, at, columns.indexOf('name'))
        ? undefined
        : role,
    );
  }
  if (uniq(compact(columns)).length < 2 || row.some(cell => /\d/.test(cell))) {
    return undefined;
  }
  const nameAt = columnsByContent(below).indexOf('name');
  return columns.map(
    (role, at) => role ?? (at === nameAt ? 'name' : undefined),
  );
}
