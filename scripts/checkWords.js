// Fails if a catalogue is behind the source, or a translation is missing or unlike its message.
const fs = require('node:fs');
const path = require('node:path');
const { createCompiledCatalog } = require('@lingui/cli/api');
const difference = require('lodash/difference');
const { format, locales } = require('../lingui.config');
const { root, run } = require('./run');

/** A message as the app runs it: text, and [name, kind, cases] for each value. Nothing if it is not valid ICU. */
function compile(text) {
  const { source, errors } = createCompiledCatalog(
    'en',
    { text },
    { namespace: 'json' },
  );
  return errors.length > 0 ? undefined : JSON.parse(source).messages.text;
}

const valuesIn = parts =>
  parts
    .filter(Array.isArray)
    .flatMap(value => [
      value,
      ...valuesIn(Object.values(value[2] ?? {}).flat()),
    ]);

/** Each value with its kind, and each count that is printed. */
const placeholdersOf = values =>
  values.flatMap(([name, kind, cases = {}]) => [
    kind ? `{${name}, ${kind}}` : `{${name}}`,
    ...(Object.values(cases).flat().includes('#') ? [`# for {${name}}`] : []),
  ]);

const formsOf = (locale, kind) =>
  new Intl.PluralRules(locale, {
    type: kind === 'plural' ? 'cardinal' : 'ordinal',
  }).resolvedOptions().pluralCategories;

const casesOf = (values, locale) =>
  values.flatMap(([name, kind, cases = {}]) =>
    Object.keys(cases).map(key => ({
      name: `the case "${key}" of {${name}}`,
      applies:
        kind === 'select' ||
        /^\d+$/.test(key) ||
        formsOf(locale, kind).includes(key),
    })),
  );

/** What is wrong with one entry of a catalogue. */
function faultsOf({ message, translation }, locale) {
  if (!translation.trim()) {
    return ['is missing'];
  }
  const parts = compile(translation);
  if (!parts || parts.some(part => /[{}]/.test(part.trim?.() ?? ''))) {
    return ['is not valid ICU'];
  }
  const both = [compile(message), parts].map(valuesIn);
  const [asked, given] = both.map(placeholdersOf);
  const [askedCases, givenCases] = both.map(each => casesOf(each, locale));
  const namesOf = (cases, applies) =>
    cases.filter(each => each.applies === applies).map(({ name }) => name);
  return [
    ...[
      ...difference(asked, given),
      ...difference(namesOf(askedCases, true), namesOf(givenCases, true)),
    ].map(what => `lacks ${what}`),
    ...[...difference(given, asked), ...namesOf(givenCases, false)].map(
      what => `should not have ${what}`,
    ),
  ];
}

const read = locale =>
  fs.readFileSync(path.join(root, `src/i18n/locales/${locale}.po`), 'utf8');

if (require.main === module) {
  const before = locales.map(read);
  run('npm', ['run', '--silent', 'words']);

  locales.forEach((locale, index) => {
    const text = read(locale);
    const faults = Object.values(format.parse(text)).flatMap(entry =>
      faultsOf(entry, locale).map(
        fault => `the translation of "${entry.message}" ${fault}`,
      ),
    );
    if (text !== before[index]) {
      faults.push('it was behind the source, and has been rewritten');
    }
    for (const fault of faults) {
      console.error(`${locale}.po: ${fault}`);
      process.exitCode = 1;
    }
  });
}

module.exports = { compile, faultsOf };
