import { i18n } from '@lingui/core';

export const formatDecimal = (value: number, places: number) =>
  i18n.number(value, {
    minimumFractionDigits: places,
    maximumFractionDigits: places,
    useGrouping: false,
  });

/** A spreadsheet whose decimal mark is the comma expects semicolons. */
export const columnSeparator = () =>
  formatDecimal(0.5, 1).includes(',') ? ';' : ',';
