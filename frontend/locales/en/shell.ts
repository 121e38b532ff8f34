export const shell = {
  create: 'Create',
  settings: 'Settings',
  notFound: 'Not found',
  notFoundTitle: 'Nothing at this address',
  notFoundMessage: 'The link may be mistyped, or what it led to is gone.',
  toStart: 'Go to the start',
  insecureTitle: 'This address isn’t secure',
  insecureMessage: 'Browsers let Mynah record and save only at an https:// address, or on localhost.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Mynah couldn’t show this screen. What you saved is safe.',
};
