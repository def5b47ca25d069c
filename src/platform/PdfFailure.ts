export class PdfFailure extends Error {
  code: 'tooSlow' | 'notWritten';

  constructor(code: PdfFailure['code']) {
    super(code);
    this.code = code;
  }
}
