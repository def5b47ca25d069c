import { Platform } from 'react-native';
import { printer } from '../../../test/htmlToPdf';
import { phone } from '../../../test/phone';
import { exportPdf } from '../pdf';

const page = name => ({ name, html: `<p>${name}</p>` });
const sharedNames = () => phone.shared.map(({ name }) => name);

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test.each(['ios', 'android'])(
  'on %s a white A4 file is shared under its own name, and exporting again leaves one copy',
  async system => {
    jest.replaceProperty(Platform, 'OS', system);
    await exportPdf(page('final'));
    await exportPdf({ name: 'final', html: '<p>corrected</p>' });

    expect(printer.jobs[0]).toMatchObject({
      width: 595,
      height: 842,
      bgColor: '#FFFFFF',
    });
    expect(phone.shared[1]).toEqual({
      name: 'final.pdf',
      type: 'application/pdf',
      text: '<p>corrected</p>',
    });
    expect(phone.files.size).toBe(1);
  },
);

test('two exports at once both finish', async () => {
  await Promise.all([exportPdf(page('first')), exportPdf(page('second'))]);
  expect(sharedNames()).toEqual(['first.pdf', 'second.pdf']);
});

test('a printer that never answers is given up on, and the next export works', async () => {
  jest.useFakeTimers();
  printer.beforePrinting = jest.fn().mockReturnValueOnce(new Promise(() => {}));
  const exports = Promise.allSettled([
    exportPdf(page('stuck')),
    exportPdf(page('next')),
  ]);
  await jest.advanceTimersByTimeAsync(30_000);

  const [stuck] = await exports;
  expect(stuck.reason.code).toBe('tooSlow');
  expect(sharedNames()).toEqual(['next.pdf']);
});

test('a file that was reported but never written is not shared', async () => {
  phone.isDiskFull = true;
  await expect(exportPdf(page('final'))).rejects.toThrow('notWritten');
  expect(phone.shared).toEqual([]);
});

test('closing the share sheet is no error', async () => {
  phone.shareSheet = 'cancels';
  await expect(exportPdf(page('final'))).resolves.toBeUndefined();
});
