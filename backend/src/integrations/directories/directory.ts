import { SECOND } from '../../time';

/** A platform that can be asked whether it lists a show. */
export interface Directory {
  /** The show's page there, or null. Throws if the platform could not say. */
  findListing(show: { title: string; feedUrl: string }): Promise<string | null>;
}

/** Redirects are not followed, so keys go only to the address that the operator set. */
export const askDirectory = (address: string, query: Record<string, string>, headers = {}) =>
  fetch(`${address}?${new URLSearchParams(query).toString()}`, {
    headers: { 'user-agent': 'Mynah/1', ...headers },
    redirect: 'manual',
    signal: AbortSignal.timeout(20 * SECOND),
  });

export const unusableReply = async (name: string, response: Response) =>
  new Error(`${name} answered ${response.status}: ${(await response.text()).slice(0, 200)}`);
