export const forms = {
  optional: 'Optional',
  required: 'Fill this in.',
  choose: 'Choose one.',
  tooLong: 'Use at most {{most, number}} characters.',
  email: 'Enter an email address, such as name@example.com.',
  url: 'Enter a full web address that starts with https://.',
  invalid: 'That doesn’t look right.',
  discardTitle: 'Discard what you typed?',
  discardMessage: 'It hasn’t been saved yet.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
};
