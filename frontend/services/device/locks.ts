const lastInLine = new Map<string, Promise<unknown>>();

/** Runs work once all earlier work under the same name has ended. */
export function exclusively<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
  const result = (lastInLine.get(name) ?? Promise.resolve()).then(work, work);
  lastInLine.set(name, result);
  return result;
}
