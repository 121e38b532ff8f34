import { loadEnvFile } from './config/env-file';
import { readSettings } from './config/settings';
import { createContext, type Context } from './context';
import { createIntegrations } from './integrations/integrations';
import { prepare } from './lifecycle';

/** A prepared context with the real integrations, set by the environment and then by `.env`. */
export async function productionContext(): Promise<Context> {
  loadEnvFile('.env');
  const settings = readSettings(process.env);
  const ctx = createContext(settings, createIntegrations(settings));
  await prepare(ctx);
  return ctx;
}
