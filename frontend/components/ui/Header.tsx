import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout, makeStyles, space } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

const EXITS = {
  back: { icon: ArrowLeft, label: 'common.back' },
  close: { icon: X, label: 'common.close' },
  down: { icon: ChevronDown, label: 'common.close' },
} as const;

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows a button that leaves, drawn as `exit` says. */
  onExit?: () => void;
  exit?: keyof typeof EXITS;
  /** `IconButton`s, and at most one `HeaderButton`. */
  actions?: ReactNode;
}

export function Header({ title, subtitle, onExit, exit = 'back', actions }: HeaderProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onExit && <IconButton icon={EXITS[exit].icon} label={t(EXITS[exit].label)} onPress={onExit} />}
      <View style={[styles.words, !onExit && styles.first]}>
        <Text size={15} weight={800} role="heading" align="left" numberOfLines={1}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" align="left" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: layout.header,
    paddingLeft: 2,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  words: { flex: 1, marginRight: space.xs },
  first: { marginLeft: 14 },
}));
