import { createTemplate, removeTemplate } from './template';
import { exportWebApp } from './web-export';

/** Prepares the app and the server's data side by side, and returns what tidies up. */
export default async function setUp() {
  const steps = [exportWebApp(), createTemplate()];
  await Promise.allSettled(steps);
  try {
    await Promise.all(steps);
  } catch (error) {
    await removeTemplate();
    throw error;
  }
  return removeTemplate;
}
