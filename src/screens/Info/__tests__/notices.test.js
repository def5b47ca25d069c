const { dependencies } = require('../../../../package.json');
const { collectNotices } = require('../../../../scripts/notices');
const notices = require('../notices.json');

test('the licences shown are those of the installed libraries and fonts (scripts/notices.js rewrites them)', () => {
  expect(notices.libraries.map(({ name }) => name)).toEqual(
    Object.keys(dependencies),
  );
  expect(notices).toEqual(collectNotices());
});
