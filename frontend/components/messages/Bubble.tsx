import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { copyAction, reportAction } from '@/components/social/menu-actions';
import { ActionSheet } from '@/components/ui/ActionMenu';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { makeStyles, radius, space, tint } from '@/theme';

interface Props {
  message: { id: string; text: string };
  /** The other person's name. The user's own messages have none. */
  from?: string;
  unsent?: boolean;
  /** Notes under it. */
  children?: ReactNode;
}

export function Bubble({ message: { id, text }, from, unsent, children }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <View style={[styles.message, !from && styles.onRight]}>
      <Touchable
        aria-label={from ? t('messages.from', { name: from, text }) : t('messages.fromYou', { text })}
        style={[styles.bubble, from ? styles.theirs : styles.own, unsent && styles.unsent]}
        onPress={() => setOpen(true)}
      >
        <Text size={15} color={from || unsent ? 'text' : 'onAccent'}>
          {text}
        </Text>
      </Touchable>
      {children}
      <ActionSheet
        title={text}
        actions={[copyAction(text), ...(from ? [reportAction('message', id)] : [])]}
        open={open}
        onClose={() => setOpen(false)}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  message: { alignSelf: 'flex-start', alignItems: 'flex-start', width: '85%', maxWidth: 520, marginTop: space.xs },
  onRight: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.xl,
  },
  theirs: { backgroundColor: colors.raised, borderBottomLeftRadius: radius.sm },
  own: { backgroundColor: colors.accent, borderBottomRightRadius: radius.sm },
  unsent: { backgroundColor: tint(colors.accent, 0.16) },
}));
