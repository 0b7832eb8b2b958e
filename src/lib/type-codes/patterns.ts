export const HSN_PATTERN = /^\d{4}$/;
export const TSN_PATTERN = /^[0-9A-Z]{3}$/;
export const HSN_MASK = [/\d/, /\d/, /\d/, /\d/];
export const TSN_MASK = [/[0-9a-z]/i, /[0-9a-z]/i, /[0-9a-z]/i];
