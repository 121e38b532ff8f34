import type { Counts } from '@mynah/core/api/analytics';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/theme';
import { formatNumber } from '@/utils/format';
import { Panel } from './Panel';
import { describeCounts } from './points';

const AT_FIRST = 6;

interface Entry extends Counts {
  id: string;
  title: string;
}

function Row({ entry, share, onPress }: { entry: Entry; share: number; onPress?: () => void }) {
  const percent = formatNumber(share, { style: 'percent' });
  const row = { 'aria-label': `${entry.title}: ${describeCounts(entry)}, ${percent}`, style: styles.row };
  const content = (
    <>
      <View style={styles.words}>
        <Text variant="label" align="left" numberOfLines={2} style={styles.title}>
          {entry.title}
        </Text>
        <Text variant="strong" tabular>
          {formatNumber(entry.listens)}
        </Text>
        <Text variant="caption" tabular align="right" style={styles.percent}>
          {percent}
        </Text>
        {onPress && <Icon icon={ChevronRight} size={16} color="faint" />}
      </View>
      <View aria-hidden>
        <ProgressBar label={entry.title} value={share} />
      </View>
    </>
  );
  return onPress ? (
    <Touchable {...row} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" {...row}>
      {content}
    </View>
  );
}

interface Props {
  title: string;
  entries: Entry[];
  /** All listens, of which each entry shows its share. */
  listens: number;
  onChoose?: (id: string) => void;
}

export function Ranking({ title, entries, listens, onChoose }: Props) {
  const { t } = useTranslation();
  const [isWhole, setWhole] = useState(false);
  return (
    <Panel title={title} note={t('analytics.listens')}>
      <View>
        {entries.slice(0, isWhole ? undefined : AT_FIRST).map((entry) => (
          <Row
            key={entry.id}
            entry={entry}
            share={entry.listens / (listens || 1)}
            onPress={onChoose && (() => onChoose(entry.id))}
          />
        ))}
      </View>
      {entries.length > AT_FIRST && (
        <Button
          variant="plain"
          label={isWhole ? t('analytics.showFewer') : t('analytics.showAll', { total: entries.length })}
          aria-expanded={isWhole}
          style={styles.more}
          onPress={() => setWhole(!isWhole)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, padding: space.sm, marginHorizontal: -space.sm, borderRadius: radius.md },
  words: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  title: { flex: 1, minWidth: 0, marginRight: space.xs },
  percent: { minWidth: 36 },
  more: { marginVertical: -space.sm },
});
