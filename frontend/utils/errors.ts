import { PLAN_LIMITS, upgradeReasonOf } from '@mynah/core/plans';
import { i18n } from '@/locales';
import { errors } from '@/locales/en/errors';
import { ApiError } from '@/services/api/api-error';

const isKnown = (code: unknown): code is keyof typeof errors => typeof code === 'string' && Object.hasOwn(errors, code);

/** One sentence for anything thrown or reported, chosen by its `code`. */
export function errorMessage(error: unknown): string {
  const code = (error as { code?: unknown } | null | undefined)?.code;
  if (isKnown(code)) return i18n.t(`errors.${code}`);
  const upgradeReason = upgradeReasonOf(code);
  if (upgradeReason) return i18n.t(`plans.reasons.${upgradeReason}`, { limits: PLAN_LIMITS });
  if (code === 'pro_limit') return i18n.t('plans.proLimit', { limits: PLAN_LIMITS });
  // The server's own sentence names the cause, which is worth more than a translation that does not.
  return error instanceof ApiError ? error.message : i18n.t('errors.unknown');
}
