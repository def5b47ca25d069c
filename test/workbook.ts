import { strToU8, zipSync } from 'fflate';

const OFFICE = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${OFFICE}/spreadsheetml/2006/main"`;
const RELATIONS = `${OFFICE}/officeDocument/2006/relationships`;
const DAYS_BEFORE_1970 = 25569;

/** An .xlsx file's bytes, from rows by sheet name. Null is an empty cell that has a style. */
export function workbook(sheets) {
  const names = Object.keys(sheets);
  const strings = [];
  function cell(value, address) {
    if (typeof value === 'string') {
      return `<c r="${address}" t="s"><v>${strings.push(value) - 1}</v></c>`;
    }
    if (value instanceof Date) {
      const days = value.getTime() / 86_400_000 + DAYS_BEFORE_1970;
      return `<c r="${address}" s="1"><v>${days}</v></c>`;
    }
    return value === null
      ? `<c r="${address}" s="0"/>`
      : `<c r="${address}"><v>${value}</v></c>`;
  }
  const row = (values, at) =>
    `<row r="${at + 1}">${values
      .map((value, column) =>
        cell(value, String.fromCharCode(65 + column) + (at + 1)),
      )
      .join('')}</row>`;
  const link = (id, type, target) =>
    `<Relationship Id="${id}" Type="${RELATIONS}/${type}" Target="${target}.xml"/>`;

  const parts = names.map((name, at) => [
    `worksheets/sheet${at}.xml`,
    `<worksheet ${MAIN}><sheetData>${sheets[name].map(row).join('')}</sheetData></worksheet>`,
  ]);
  parts.push(
    [
      'workbook.xml',
      `<workbook ${MAIN} xmlns:r="${RELATIONS}"><sheets>${names.map((name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="r${at}"/>`).join('')}</sheets></workbook>`,
    ],
    [
      '_rels/workbook.xml.rels',
      `<Relationships xmlns="${OFFICE}/package/2006/relationships">${names.map((_, at) => link(`r${at}`, 'worksheet', `worksheets/sheet${at}`)).join('')}${link('a', 'styles', 'styles')}${link('b', 'sharedStrings', 'sharedStrings')}</Relationships>`,
    ],
    [
      'styles.xml',
      `<styleSheet ${MAIN}><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
    ],
    [
      'sharedStrings.xml',
      `<sst ${MAIN}>${strings.map(text => `<si><t>${text}</t></si>`).join('')}</sst>`,
    ],
  );
  return zipSync(
    Object.fromEntries(
      parts.map(([path, xml]) => [`xl/${path}`, strToU8(xml)]),
    ),
  );
}
