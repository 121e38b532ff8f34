import { REPORT_REASONS, type Report, type ReportSubject } from '@mynah/core/api/moderation';
import { useMutation } from '@tanstack/react-query';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { moderationApi } from '@/services/api/social';
import { toast } from '@/stores/toast';
import { errorMessage } from '@/utils/errors';

/** It is open for as long as it is rendered. */
export function ReportSheet({ subject, onClose }: { subject: ReportSubject; onClose: () => void }) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Report['reason']>();
  const { mutate, isPending, error } = useMutation({
    mutationFn: moderationApi.report,
    meta: { quiet: true },
    onSuccess() {
      onClose();
      toast(t('safety.reported'));
    },
  });

  const footer = (
    <>
      {error && <Notice message={errorMessage(error)} />}
      <Button
        label={t('safety.sendReport')}
        disabled={!chosen}
        loading={isPending}
        onPress={() => chosen && mutate({ ...subject, reason: chosen })}
      />
    </>
  );
  return (
    <Sheet title={t(`safety.report.${subject.kind}`)} open footer={footer} onClose={onClose}>
      <Text color="secondary">{t('safety.reportMessage')}</Text>
      <View role="radiogroup" aria-label={t('safety.reason')}>
        {REPORT_REASONS.map((reason) => (
          <ListRow
            key={reason}
            role="radio"
            aria-checked={reason === chosen}
            title={t(`safety.reasons.${reason}`)}
            leading={
              reason === chosen ? <Icon icon={CircleCheck} color="accent" /> : <Icon icon={Circle} color="faint" />
            }
            onPress={() => setChosen(reason)}
          />
        ))}
      </View>
    </Sheet>
  );
}
