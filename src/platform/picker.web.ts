import type * as native from './picker';

const asPicked = (file: File): native.PickedFile => ({
  name: file.name,
  readBytesUpTo: async bytes =>
    file.size > bytes ? 'tooLarge' : new Uint8Array(await file.arrayBuffer()),
  async readUpTo(bytes) {
    if (file.size > bytes) {
      return 'tooLarge';
    }
    const content = await file.arrayBuffer();
    try {
      return {
        text: new TextDecoder('utf-8', { fatal: true }).decode(content),
      };
    } catch {
      return 'notUtf8';
    }
  },
});

/** Must be called straight from a tap, or the browser opens nothing. */
export const pickFile: typeof native.pickFile = () =>
  new Promise(resolve => {
    const input = document.createElement('input');
    const settle = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file && asPicked(file));
    };
    Object.assign(input, {
      type: 'file',
      hidden: true,
      onchange: settle,
      oncancel: settle,
    });
    document.body.append(input);
    input.click();
  });
