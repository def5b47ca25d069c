import { expect } from '../support/app';

export async function settingsAndInfo(app, stop) {
  await app.open();
  await app.tap(app.tab('Settings'));
  await expect(app.text('No export yet')).toBeVisible();
  await stop('settings');
  await app.open({ settings: { lastExportAt: '2026-12-20T10:00:00Z' } });
  await app.tap(app.tab('Settings'));
  await app.button('Info').scrollIntoViewIfNeeded();
  await stop('settings-exported');
  await app.tap('Info');
  await expect(app.text('No data is collected')).toBeVisible();
  await stop('info');
  await app.button(/^Barlow/).scrollIntoViewIfNeeded();
  await stop('info-licences');
  await app.tap(app.button(/^Barlow/));
  await expect(app.text('SIL OPEN FONT LICENSE')).toBeVisible();
  await stop('info-licence');
}
