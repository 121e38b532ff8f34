import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout, makeStyles, radius, space } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const EXITS = {
  back: { icon: ArrowLeft, label: 'common.back' },
  close: { icon: X, label: 'common.close' },
  down: { icon: ChevronDown, label: 'common.close' },
} as const;

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Makes the title a button, such as one that renames. */
  titleAction?: { label: string; onPress: () => void };
  /** Shows a button that leaves, drawn as `exit` says. */
  onExit?: () => void;
  exit?: keyof typeof EXITS;
  /** `IconButton`s, and at most one `HeaderButton`. */
  actions?: ReactNode;
}

export function Header({ title, subtitle, titleAction, onExit, exit = 'back', actions }: HeaderProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {onExit && <IconButton icon={EXITS[exit].icon} label={t(EXITS[exit].label)} onPress={onExit} />}
      <View style={[styles.words, !onExit && styles.first]}>
        <Text size={15} weight={800} role="heading" align="left" numberOfLines={subtitle ? 1 : 2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" align="left" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
        {titleAction && (
          <Touchable aria-label={titleAction.label} onPress={titleAction.onPress} style={styles.titleAction} />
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
  words: { flex: 1, justifyContent: 'center', minHeight: layout.target, marginRight: space.xs },
  titleAction: { position: 'absolute', top: 0, bottom: 0, left: -space.xs, right: 0, borderRadius: radius.md },
  first: { marginLeft: 14 },
}));
