import { markSchema, type Distribution } from '@mynah/core/api/distribution';
import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { TextField } from '@/components/ui/TextField';
import { useChangeReach } from '@/hooks/useDistribution';
import { useEditForm } from '@/hooks/useEditForm';
import { distributionApi } from '@/services/api/distribution';

interface Props {
  distribution: Distribution;
  isLast: boolean;
  onUnsaved: (unsaved: boolean) => void;
  onDone: () => void;
}

/** Where the creator says how a show stands on a platform. Only Mynah says "submitted" of what it sends itself. */
export function MarkForm({ distribution, isLast, onUnsaved, onDone }: Props) {
  const { t } = useTranslation();
  const { podcastId, platform, method, status, listingUrl } = distribution;
  const change = useChangeReach(podcastId, { quiet: true });
  const { control, resetField, ...form } = useEditForm(
    markSchema,
    { status, listingUrl: listingUrl ?? '' },
    (changes) =>
      change.mutateAsync(() => distributionApi.mark(podcastId, platform, { status, ...changes })).then(onDone),
  );
  const { field } = useController({ control, name: 'status' });
  useEffect(() => onUnsaved(form.unsaved), [onUnsaved, form.unsaved]);

  const options = markSchema.shape.status.options
    .filter((value) => value !== 'submitted' || method === 'form' || status === 'submitted')
    .map((value) => ({ value, label: t(`distribution.status.${value === 'not_submitted' ? 'notYet' : value}`) }));
  return (
    <>
      <Field label={t('distribution.status.label')}>
        <Segmented
          label={t('distribution.status.label')}
          options={options}
          pairs={options.length === 4}
          value={field.value}
          onChange={(value) => {
            if (value !== 'live') resetField('listingUrl');
            field.onChange(value);
          }}
        />
      </Field>
      {field.value === 'live' && (
        <TextField
          control={control}
          name="listingUrl"
          optional
          label={t('distribution.form.listing')}
          placeholder={t('distribution.links.example')}
          ruleError={t('distribution.links.invalid')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={form.submit}
        />
      )}
      <Notice message={form.error} />
      {form.unsaved ? (
        <Button
          label={t(isLast ? 'common.save' : 'distribution.form.saveAndGoOn')}
          loading={form.submitting}
          onPress={form.submit}
        />
      ) : (
        <Button variant="secondary" label={t(isLast ? 'common.done' : 'distribution.form.skip')} onPress={onDone} />
      )}
    </>
  );
}
