import { keptMs } from '@mynah/core/arrangement/timeline';
import { LIMITS } from '@mynah/core/limits';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useRemovedTakes } from '@/hooks/useRemovedTakes';
import { formatAgo } from '@/utils/format';
import { colorOf, formatLength, iconOf, titleOf } from './segment-look';
import { useStudio } from './studio-context';

export function RecentlyRemoved() {
  const { t } = useTranslation();
  const { takes, restore } = useRemovedTakes(useStudio().episodeId);
  const [open, setOpen] = useState(false);
  const title = t('studio.recentlyRemoved.title');
  return (
    <>
      {takes.length > 0 && (
        <Chip icon={ArchiveRestore} label={title} style={styles.opener} onPress={() => setOpen(true)} />
      )}
      <Sheet title={title} open={open} onClose={() => setOpen(false)}>
        <Text color="secondary">{t('studio.recentlyRemoved.note', { days: LIMITS.removedTakeDays })}</Text>
        <View>
          {takes.map((take) => (
            <ListRow
              key={take.segment.id}
              divided
              leading={<IconDisc icon={iconOf(take.segment)} color={colorOf(take.segment)} />}
              title={titleOf(take.segment)}
              subtitle={t('studio.recentlyRemoved.detail', {
                length: formatLength(keptMs(take.segment)),
                when: formatAgo(take.removedAt),
              })}
              actions={
                <Button
                  variant="plain"
                  label={t('studio.recentlyRemoved.restore')}
                  aria-label={t('studio.recentlyRemoved.restoreOne', { name: titleOf(take.segment) })}
                  onPress={() => {
                    setOpen(false);
                    void restore(take);
                  }}
                />
              }
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ opener: { alignSelf: 'center' } });
