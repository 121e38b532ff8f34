import { paragraphs } from '@mynah/core/api/common';
import { LIMITS } from '@mynah/core/limits';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type TextInputKeyPressEvent } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { useIsDesktop } from '@/hooks/useIsDesktop';
import { withDisplayName } from '@/services/social/display-name';
import { writePost } from '@/services/social/posting';
import type { Post } from '@/stores/failed-posts';
import { useTyping } from '@/stores/typing';
import { layout, space } from '@/theme';

const COUNT_FROM = 50;

function isPlainEnter({ nativeEvent }: TextInputKeyPressEvent) {
  const { key, shiftKey, isComposing }: Partial<KeyboardEvent> = nativeEvent;
  return key === 'Enter' && !shiftKey && !isComposing;
}

/** Where a comment or a message is written. It grows with the text, and on a desktop Enter sends. */
export function Composer({ kind, parentId }: Pick<Post, 'kind' | 'parentId'>) {
  const { t } = useTranslation();
  const sendsOnEnter = useIsDesktop() && Platform.OS === 'web';
  const typed = useTyping((texts) => texts[parentId] ?? '');
  const setTyped = (text: string) => useTyping.setState({ [parentId]: text });
  const text = paragraphs(Infinity).parse(typed);
  const room = LIMITS[kind] - [...text].length;
  const canSend = text !== '' && room >= 0;

  function send() {
    if (!canSend) return;
    withDisplayName(() => {
      writePost({ kind, parentId, text });
      setTyped('');
    });
  }

  function onKeyPress(event: TextInputKeyPressEvent) {
    if (!sendsOnEnter || !isPlainEnter(event)) return;
    event.preventDefault();
    send();
  }

  return (
    <View style={styles.composer}>
      <View style={styles.line}>
        <View style={styles.field}>
          <Input
            label={t(`social.${kind}.write`)}
            placeholder={t(`social.${kind}.write`)}
            value={typed}
            invalid={room < 0}
            multiline
            // iOS lifts a field clear of the keyboard only if the field does not scroll by itself.
            scrollEnabled={kind === 'message'}
            style={[styles.input, kind === 'message' && styles.bounded]}
            onChangeText={setTyped}
            onKeyPress={onKeyPress}
          />
        </View>
        <IconButton
          variant={canSend ? 'accent' : 'raised'}
          size={layout.target}
          icon={ArrowUp}
          label={t(`social.${kind}.send`)}
          disabled={!canSend}
          onPress={send}
        />
      </View>
      {room <= COUNT_FROM && (
        <Text variant="caption" color={room < 0 ? 'danger' : 'faint'} role={room < 0 ? 'alert' : undefined} tabular>
          {t(room < 0 ? 'social.over' : 'social.room', { count: Math.abs(room) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  field: { flex: 1 },
  input: {
    minHeight: layout.target - 2,
    paddingVertical: 10,
    ...Platform.select<object>({ web: { fieldSizing: 'content', lineHeight: 22 } }),
  },
  bounded: { maxHeight: 130 },
});
