// Writes the licences that the Info screen shows. Run it after changing a dependency.
const { readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../package.json');

const inProject = (...parts) => path.join(__dirname, '..', ...parts);
const read = (...parts) => readFileSync(inProject(...parts), 'utf8');

/** Licence files are wrapped for a terminal; a phone wraps them anew. */
const paragraphsOf = text =>
  text
    .replace(/^[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n|\n(?=Copyright \()/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);

function libraryNotice(name) {
  const folder = path.join('node_modules', name);
  const file = readdirSync(inProject(folder)).find(each =>
    /^licen[cs]e/i.test(each),
  );
  const { license, author, homepage } = JSON.parse(
    read(folder, 'package.json'),
  );
  // Some packages are published without their licence file.
  const text = file
    ? read(folder, file)
    : `By ${author}, under the ${license} licence.\n\n${homepage}`;
  return { name, licence: license, paragraphs: paragraphsOf(text) };
}

const collectNotices = () => ({
  fonts: [
    {
      name: 'Barlow and Barlow Condensed',
      licence: 'OFL-1.1',
      paragraphs: paragraphsOf(read('assets/fonts/OFL.txt')),
    },
  ],
  libraries: Object.keys(dependencies).map(libraryNotice),
});

if (require.main === module) {
  writeFileSync(
    inProject('src/screens/Info/notices.json'),
    `${JSON.stringify(collectNotices(), null, 2)}\n`,
  );
}

module.exports = { collectNotices };
