export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_RANGE_YEARS = 3;
export const MAX_DELIVERY_LINE_COUNT = 1000;
