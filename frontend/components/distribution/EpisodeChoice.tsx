import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SelectButton } from '@/components/ui/Select';
import { useShowEpisodes } from '@/hooks/useCatalog';

interface Props {
  podcastId: string;
  /** An episode's id, or empty for the latest ones. */
  value: string;
  onChange: (value: string) => void;
}

export function EpisodeChoice({ podcastId, value, onChange }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { data: episodes, hasNextPage, fetchNextPage } = useShowEpisodes(podcastId);
  // The sheet searches what it is given, so older episodes keep arriving while it is open.
  useEffect(() => {
    if (open && hasNextPage) void fetchNextPage();
  }, [open, episodes, hasNextPage, fetchNextPage]);

  const label = t('distribution.embed.plays');
  const latest = { value: '', label: t('distribution.embed.latest') };
  const options = [latest, ...(episodes ?? []).map(({ id, title }) => ({ value: id, label: title }))];
  const chosen = options.find((option) => option.value === value) ?? latest;
  return (
    <>
      <SelectButton label={label} text={chosen.label} aria-expanded={open} onPress={() => setOpen(true)} />
      <OptionSheet
        label={label}
        options={options}
        value={value}
        onChange={onChange}
        open={open}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
