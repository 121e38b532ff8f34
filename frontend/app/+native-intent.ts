/** Android also hands a provider's answer to the router, while the Sign in screen that is waiting for it is open. */
export const redirectSystemPath = ({ path, initial }: { path: string; initial: boolean }) =>
  !initial && /\/sign-in\?(grant|error)=/.test(path) ? null : path;
