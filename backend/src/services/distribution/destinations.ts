import type { Distribution } from '@mynah/core/api/distribution';
import { PLATFORMS, PODCAST_INDEX, type Platform } from '@mynah/core/platforms';
import type { Context } from '../../context';
import { notFound } from '../../errors';

/** A platform, and how this server gets a show to it. */
export type Destination = Platform & Pick<Distribution, 'method'>;

const idOf = (name: string) => (name.toLowerCase().match(/[a-z\d]+/g) ?? []).join('-');

function partnerNamed(name: string): Platform {
  const id = idOf(name);
  return PLATFORMS.find((known) => [known.id, idOf(known.name)].includes(id)) ?? { id, name };
}

/** A platform that has no form appears only if it is a partner. */
export function destinationsOf({ settings, integrations }: Context): Destination[] {
  const partners = settings.partners.map(partnerNamed);
  const all = new Map([...PLATFORMS, ...partners].map((platform) => [platform.id, platform]));
  return [...all.values()].flatMap((platform): Destination[] => {
    if (platform.id === PODCAST_INDEX && integrations.podcastIndex) return [{ ...platform, method: 'api' }];
    if (partners.includes(platform)) return [{ ...platform, method: 'catalog' }];
    return platform.form ? [{ ...platform, method: 'form' }] : [];
  });
}

export function requireDestination(ctx: Context, platform: string): Destination {
  const destination = destinationsOf(ctx).find(({ id }) => id === platform);
  if (!destination) throw notFound('platform');
  return destination;
}
