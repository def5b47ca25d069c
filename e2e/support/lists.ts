import { SQUAD } from '../../test/builders';

const nameOf = at =>
  `${SQUAD[at % 12].name.split(' ')[0]} ${SQUAD[(at + 1 + Math.floor(at / 12)) % 12].name.split(' ')[1]}`;

/** A chat's list of players who are not in the builders' squad. */
export const chatList = count =>
  Array.from(
    { length: count },
    (_, at) => `${at + 1}. ${nameOf(at)} #${99 - at}${at % 7 ? '' : ' (GK)'}`,
  ).join('\n');

export async function pickList(app, name, content) {
  const opening = app.page.waitForEvent('filechooser');
  await app.tap('Pick a CSV or Excel file');
  const chooser = await opening;
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
