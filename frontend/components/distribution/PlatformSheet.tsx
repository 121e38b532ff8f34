import type { Distribution } from '@mynah/core/api/distribution';
import type { Podcast } from '@mynah/core/api/podcasts';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useChangeReach } from '@/hooks/useDistribution';
import { confirmDiscard } from '@/hooks/useLeaveGuard';
import { distributionApi } from '@/services/api/distribution';
import { copyText } from '@/utils/clipboard';
import { openLink } from '@/utils/links';
import { EmailSwitch } from './EmailSwitch';
import { MarkForm } from './MarkForm';
import { standingOf, STANDINGS } from './standing';
import type { TabProps } from './tab-props';

function ByForm({ podcast, distribution }: { podcast: Podcast; distribution: Distribution }) {
  const { t } = useTranslation();
  const { name, formUrl, mailsOwner, status } = distribution;
  const openForm = () => copyText(podcast.rssUrl, t('distribution.form.copied')).finally(() => openLink(formUrl!));
  return (
    <>
      {podcast.publishedCount === 0 && <Notice color="effects" message={t('errors.no_episodes')} />}
      <Text color="secondary">{t('distribution.form.how', { name })}</Text>
      {mailsOwner && <EmailSwitch podcast={podcast} name={name} />}
      <Button
        icon={ExternalLink}
        variant={status === 'submitted' ? 'secondary' : 'primary'}
        label={t('distribution.form.open')}
        onPress={() => void openForm()}
      />
    </>
  );
}

function Progress({ distribution }: { distribution: Distribution }) {
  const { t } = useTranslation();
  const { podcastId, platform, name, reason } = distribution;
  const change = useChangeReach(podcastId);
  const standing = standingOf(distribution);
  return (
    <>
      <Text color="secondary">{t(`distribution.byMynah.${standing}`, { name })}</Text>
      <Notice message={reason ?? undefined} />
      {STANDINGS[standing].canSubmit && (
        <Button
          icon={Send}
          label={t('distribution.submit')}
          loading={change.isPending}
          onPress={() => change.mutate(() => distributionApi.submit(podcastId, platform))}
        />
      )}
    </>
  );
}

/** Goes through the platforms of `checklist` one at a time. */
export function PlatformSheet({
  podcast,
  reach,
  checklist,
  onClose,
}: TabProps & { checklist: string[]; onClose: () => void }) {
  const { t } = useTranslation();
  const [step, setStep] = useState(1);
  const [unsaved, setUnsaved] = useState(false);
  const steps = checklist.length;
  const distribution = reach.platforms.find(({ platform }) => platform === checklist[step - 1]);
  if (!distribution) return null;

  async function close() {
    if (!unsaved || (await confirmDiscard())) onClose();
  }

  const { name, method, status } = distribution;
  return (
    <Sheet
      open
      title={steps > 1 ? t('distribution.form.step', { name, step, steps }) : name}
      step={step}
      onClose={() => void close()}
    >
      {method === 'form' && status !== 'live' ? (
        <ByForm podcast={podcast} distribution={distribution} />
      ) : (
        <Progress distribution={distribution} />
      )}
      <MarkForm
        distribution={distribution}
        isLast={step === steps}
        onUnsaved={setUnsaved}
        onDone={step === steps ? onClose : () => setStep(step + 1)}
      />
    </Sheet>
  );
}
