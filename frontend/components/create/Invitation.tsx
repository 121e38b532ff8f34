import Mic from 'lucide-react-native/icons/mic';
import Music from 'lucide-react-native/icons/music';
import Rss from 'lucide-react-native/icons/rss';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TeamInvitations } from '@/components/team/TeamInvitations';
import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { layout, space } from '@/theme';
import { EpisodeSketch } from './EpisodeSketch';

const STEPS = [
  { name: 'record', icon: Mic, color: 'accent' },
  { name: 'arrange', icon: Music, color: 'music' },
  { name: 'share', icon: Rss, color: 'effects' },
] as const;

/** All that Create shows until the first podcast exists. */
export function Invitation({ onStart }: { onStart: () => void }) {
  const { t } = useTranslation();
  return (
    <Column>
      <TeamInvitations />
      <View style={styles.invitation}>
        <EpisodeSketch />
        <View style={styles.words}>
          <Text variant="hero" role="heading" aria-level={2} align="center">
            {t('create.invitation')}
          </Text>
          <Text color="secondary" align="center">
            {t('create.invitationMessage')}
          </Text>
        </View>
        <Button label={t('create.start')} onPress={onStart} />
        <View>
          {STEPS.map(({ name, icon, color }) => (
            <ListRow
              key={name}
              leading={<IconDisc icon={icon} color={color} />}
              title={t(`create.steps.${name}.title`)}
              subtitle={t(`create.steps.${name}.detail`)}
            />
          ))}
        </View>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  invitation: { width: '100%', maxWidth: layout.dialog, margin: 'auto', gap: space.xl },
  words: { gap: space.sm },
});
