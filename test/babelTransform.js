// babel-jest with one cache for all of Jest's projects, which would each compile React Native anew.
const { createTransformer } = require('babel-jest');
const fs = require('node:fs');
const path = require('node:path');

const babel = createTransformer();

exports.canInstrument = true;

exports.getCacheKey = (text, file, options) =>
  babel.getCacheKey(text, file, { ...options, configString: '' });

exports.process = (text, file, options) => {
  const folder = path.join(options.config.cacheDirectory, 'babel');
  const entry = path.join(folder, exports.getCacheKey(text, file, options));
  if (!fs.existsSync(entry)) {
    // Renamed into place, so that another worker never reads half of it.
    const draft = `${entry}.${process.pid}`;
    fs.mkdirSync(folder, { recursive: true });
    fs.writeFileSync(draft, JSON.stringify(babel.process(text, file, options)));
    fs.renameSync(draft, entry);
  }
  return JSON.parse(fs.readFileSync(entry, 'utf8'));
};
