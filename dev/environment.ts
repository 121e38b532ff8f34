/** Settings that every local server shares. */
export const LOCAL_ENVIRONMENT = {
  SECRET_KEY: 'a-key-for-this-machine-and-for-nothing-else',
  MAIL_FROM: 'Mynah <hello@mynah.test>',
};
