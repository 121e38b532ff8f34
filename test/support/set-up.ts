import { exportWebApp } from './web-export';

/** Prepares the app and the server's data side by side, and returns what tidies up. */
export default async function setUp() {
  const exported = Promise.allSettled([exportWebApp()]);
  // Loaded only now, so that the export does not wait for the server's code.
  const { createTemplate, removeTemplate } = await import('./template');
  const outcomes = [...(await Promise.allSettled([createTemplate()])), ...(await exported)];
  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (!failure) return removeTemplate;
  await removeTemplate();
  throw failure.reason;
}
