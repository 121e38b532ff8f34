import { ownersReasonOf, PLAN_LIMITS, upgradeReasonOf, type UpgradeReason } from '@mynah/core/plans';
import { i18n } from '@/locales';
import { errors } from '@/locales/en/errors';
import { ApiError } from '@/services/api/api-error';

const isKnown = (code: unknown): code is keyof typeof errors => typeof code === 'string' && Object.hasOwn(errors, code);

export const explainLimit = (reason: UpgradeReason) => i18n.t(`plans.reasons.${reason}`, { limits: PLAN_LIMITS });

/** One sentence for anything thrown or reported, chosen by its `code`. */
export function errorMessage(error: unknown): string {
  const code = (error as { code?: unknown } | null | undefined)?.code;
  if (isKnown(code)) return i18n.t(`errors.${code}`);
  const upgradeReason = upgradeReasonOf(code);
  if (upgradeReason) return explainLimit(upgradeReason);
  const ownersReason = ownersReasonOf(code);
  if (ownersReason) return `${explainLimit(ownersReason)} ${i18n.t('billing.ownersPlan')}`;
  if (code === 'pro_limit') return i18n.t('plans.proLimit', { limits: PLAN_LIMITS });
  // The server's own sentence names the cause, which is worth more than a translation that does not.
  return error instanceof ApiError ? error.message : i18n.t('errors.unknown');
}
