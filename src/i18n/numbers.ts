import { i18n } from '@lingui/core';

/** Making one is slow, so a table keeps it for all its rows. */
export const decimalFormat = (places: number) =>
  new Intl.NumberFormat(i18n.locale, {
    minimumFractionDigits: places,
    maximumFractionDigits: places,
    useGrouping: false,
  });

/** A spreadsheet whose decimal mark is the comma expects semicolons. */
export const columnSeparator = () =>
  decimalFormat(1).format(0.5).includes(',') ? ';' : ',';
