import type * as native from './pdf';
import { MARGIN_PT } from './pdfPage';

export const PAPER: native.Paper = {
  marginPt: MARGIN_PT,
  fontUrl: family =>
    new URL(`../../assets/fonts/${family}.ttf`, import.meta.url).href,
};

// It stays until the next export: some browsers go on reading it after `print` returns.
let lastFrame: HTMLIFrameElement | undefined;

/** Opens the print dialog, which can save the page as a PDF. */
export const exportPdf: typeof native.exportPdf = async ({ html, name }) => {
  const frame = document.createElement('iframe');
  Object.assign(frame, { title: name, srcdoc: html });
  frame.style.cssText = 'position: fixed; top: 0; visibility: hidden';
  lastFrame?.remove();
  lastFrame = frame;
  await new Promise(resolve => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  await frame.contentDocument?.fonts.ready;
  frame.contentWindow?.print();
};
