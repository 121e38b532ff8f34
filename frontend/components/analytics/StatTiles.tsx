import type { Counts } from '@mynah/core/api/analytics';
import Headphones from 'lucide-react-native/icons/headphones';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { useIsDesktop } from '@/hooks/useIsDesktop';
import { space } from '@/theme';
import { formatNumber } from '@/utils/format';

export function StatTiles({ totals: { listens, streams }, dayCount }: { totals: Counts; dayCount: number }) {
  const { t } = useTranslation();
  const flexBasis = useIsDesktop() ? '20%' : '40%';
  const daily = listens / dayCount;
  const tiles = [
    { name: 'listens', icon: Headphones, color: 'accent', figure: formatNumber(listens) },
    { name: 'streams', icon: Play, color: 'music', figure: formatNumber(streams) },
    {
      name: 'daily',
      icon: TrendingUp,
      color: 'effects',
      figure: formatNumber(daily, daily < 10 ? { maximumSignificantDigits: 2 } : { maximumFractionDigits: 0 }),
    },
    { name: 'stayed', icon: Timer, color: 'accent', figure: formatNumber(listens / streams, { style: 'percent' }) },
  ] as const;
  return (
    <View style={styles.tiles}>
      {tiles.map(({ name, icon, color, figure }) => (
        <Card
          key={name}
          accessible
          role="group"
          aria-label={`${t(`analytics.${name}`)}: ${figure}`}
          accessibilityHint={t(`analytics.${name}Hint`)}
          style={{ flexGrow: 1, flexBasis }}
        >
          <View style={styles.figure}>
            <IconDisc icon={icon} color={color} size={36} />
            <Text size={20} weight={700} tabular>
              {figure}
            </Text>
          </View>
          <Text variant="label">{t(`analytics.${name}`)}</Text>
          <Text variant="caption">{t(`analytics.${name}Hint`)}</Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm, marginBottom: space.sm },
});
