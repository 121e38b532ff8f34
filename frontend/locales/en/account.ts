export const account = {
  signIn: 'Sign in',
  needed: 'Sign in to continue',
  neededMessage: 'All it takes is your email address.',
};
