import type { Context } from '../context';
import { notFound } from '../errors';
import type { App } from '../http/app';

/** The screens whose links open in the iOS app. Android has its list in frontend/app.config.js. */
const LINKED_PATHS = ['/show/', '/episode/'];

const OPTIONS = { config: { auth: 'public' }, schema: { hide: true } } as const;

/** What iOS and Android read before they let the phone app open this server's links. */
export function appLinkRoutes(app: App, { settings: { appId, appleTeamId, androidFingerprints } }: Context): void {
  app.get('/.well-known/apple-app-site-association', OPTIONS, () => {
    if (!appleTeamId) throw notFound('address');
    const components = LINKED_PATHS.map((path) => ({ '/': `${path}*` }));
    return { applinks: { details: [{ appIDs: [`${appleTeamId}.${appId}`], components }] } };
  });

  app.get('/.well-known/assetlinks.json', OPTIONS, () => {
    if (!androidFingerprints) throw notFound('address');
    const target = { namespace: 'android_app', package_name: appId, sha256_cert_fingerprints: androidFingerprints };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  });
}
