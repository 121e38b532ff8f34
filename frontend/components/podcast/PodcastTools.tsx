import type { Podcast } from '@mynah/core/api/podcasts';
import { can, type Ability } from '@mynah/core/roles';
import { router } from 'expo-router';
import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Headphones from 'lucide-react-native/icons/headphones';
import Pencil from 'lucide-react-native/icons/pencil';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { makeStyles, radius, space } from '@/theme';

interface Tool {
  /** Its route in `app/podcasts/[id]`. */
  route: string;
  label: ParseKeys;
  icon: LucideIcon;
  needs: Ability;
  onlyWhen?: Podcast['visibility'];
}

const TOOLS: Tool[] = [
  { route: 'analytics', label: 'analytics.title', icon: ChartColumn, needs: 'analyse' },
  { route: 'edit', label: 'podcast.details', icon: Pencil, needs: 'manage' },
  { route: 'distribution', label: 'distribution.title', icon: RadioTower, needs: 'manage', onlyWhen: 'public' },
  { route: 'team', label: 'team.title', icon: Users, needs: 'manage' },
  { route: 'listeners', label: 'podcast.listeners', icon: Headphones, needs: 'manage', onlyWhen: 'private' },
];

/** The ways into a podcast's other screens, as far as the user's role reaches. */
export function PodcastTools({ podcast: { id, role, visibility } }: { podcast: Podcast }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const tools = TOOLS.filter(({ needs, onlyWhen = visibility }) => can(role, needs) && onlyWhen === visibility);
  if (tools.length === 0) return null;
  return (
    <View style={styles.tools}>
      {tools.map(({ route, label, icon }) => (
        <Touchable key={route} role="link" style={styles.tool} onPress={() => router.push(`/podcasts/${id}/${route}`)}>
          <Icon icon={icon} size={18} color="accent" />
          <Text variant="label" style={styles.label}>
            {t(label)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tool: {
    flexGrow: 1,
    flexBasis: 136,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: space.md,
    paddingLeft: 10,
    paddingRight: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
}));
