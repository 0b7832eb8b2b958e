export const forms = {
  optional: 'optional',
  required: 'Please fill in this field.',
  tooLong: 'Use at most {{maxLength}} characters.',
  invalidCharacters: 'The text contains characters that can’t be saved.',
  invalidEmail: 'Enter a valid e-mail address.',
  invalidInteger: 'Enter a whole number.',
  invalidDecimal_one: 'Enter a number with at most one decimal place.',
  invalidDecimal_other: 'Enter a number with at most {{count}} decimal places.',
  outOfRange: 'Enter a value from {{min}} to {{max}}.',
  select: 'Select',
  selectDate: 'Select a date',
  clear: 'Clear {{label}}',
  discard: {
    title: 'Discard your changes?',
    description: 'What you entered here hasn’t been saved.',
    confirm: 'Discard',
  },
};
