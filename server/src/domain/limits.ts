export const MAX_REQUEST_BYTES = 1024 * 1024;
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_RANGE_YEARS = 3;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_DELIVERY_LINE_COUNT = 1000;
/** The largest value of a DECIMAL(12, 3) column. */
export const MAX_QUANTITY = '999999999.999';
