// Compiles a catalogue for Jest, as Lingui's plugins do for Metro and Vite.
const { createCompiledCatalog } = require('@lingui/cli/api');
const { formatter } = require('@lingui/format-po');
const mapValues = require('lodash/mapValues');
const path = require('node:path');

exports.process = (text, file) => ({
  code: createCompiledCatalog(
    path.basename(file, '.po'),
    mapValues(formatter().parse(text), 'translation'),
    { namespace: 'cjs' },
  ).source,
});
