import type * as native from './picker';

/** Must be called straight from a tap, or the browser opens nothing. */
export const pickFile: typeof native.pickFile = () =>
  new Promise(resolve => {
    const input = document.createElement('input');
    const settle = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(
        file && {
          readUpTo: async bytes =>
            file.size > bytes ? undefined : file.text(),
        },
      );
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
