/** In points. */
export const A4 = { width: 595, height: 842 };

export const MARGIN_PT = 32;
