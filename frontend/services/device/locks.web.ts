/** Runs work once all earlier work under the same name has ended, in any tab. A closed tab's work counts as ended. */
export const exclusively = async <Result>(name: string, work: () => Promise<Result>): Promise<Result> =>
  navigator.locks.request(`mynah.${name}`, work);
