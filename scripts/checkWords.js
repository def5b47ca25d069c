// Fails if a catalogue is behind the source, or lacks a translation.
const fs = require('node:fs');
const path = require('node:path');
const { format, locales } = require('../lingui.config');
const { root, run } = require('./run');

const read = locale =>
  fs.readFileSync(path.join(root, `src/i18n/locales/${locale}.po`), 'utf8');

const before = locales.map(read);
run('npm', ['run', '--silent', 'words']);

locales.forEach((locale, index) => {
  const text = read(locale);
  const faults = Object.values(format.parse(text))
    .filter(({ translation }) => !translation)
    .map(({ message }) => `lacks "${message}"`);
  if (text !== before[index]) {
    faults.push('was behind the source, and has been rewritten');
  }
  for (const fault of faults) {
    console.error(`The ${locale} catalogue ${fault}`);
    process.exitCode = 1;
  }
});
