import { format } from 'node:util';

const errors = [];
const allowed = [];

/** An error in the console fails the test, unless it is allowed here. */
export const allowErrors = (pattern) => void allowed.push(pattern);

export function watchConsole() {
  const { warn } = console;
  console.error = (...parts) => void errors.push(new Error(format(...parts)));
  // The draggable list's own code uses it.
  console.warn = (...parts) => void (/^InteractionManager has been deprecated/.test(parts[0]) || warn(...parts));
}

export function expectNoErrors() {
  const patterns = allowed.splice(0);
  const unexpected = errors.splice(0).find(({ message }) => !patterns.some((pattern) => pattern.test(message)));
  if (unexpected) throw unexpected;
}
