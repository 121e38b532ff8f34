import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useOnline } from '@/hooks/useOnline';
import type { UnsentPost } from '@/hooks/useUnsent';
import { retryPost } from '@/services/social/posting';
import { forgetFailedPost } from '@/stores/failed-posts';
import { space } from '@/theme';
import { errorMessage } from '@/utils/errors';

/** Goes under a comment or a message, and says why it has not arrived. */
export function UnsentNote({ post }: { post: UnsentPost }) {
  const { t } = useTranslation();
  const online = useOnline();
  if (!post.errorCode) {
    return (
      <View style={styles.note}>
        <Icon icon={Clock} size={13} color="faint" />
        <Text variant="caption" color="faint" style={styles.words}>
          {t(online ? 'social.sending' : 'social.waiting')}
        </Text>
      </View>
    );
  }
  return (
    <>
      <View role="alert" style={styles.note}>
        <Icon icon={CircleAlert} size={13} color="danger" />
        <Text variant="caption" color="danger" style={styles.words}>
          {t('social.notSent', { reason: errorMessage({ code: post.errorCode }) })}
        </Text>
      </View>
      <View style={styles.choices}>
        <Chip icon={RotateCw} label={t('common.retry')} selected onPress={() => retryPost(post)} />
        <Chip icon={Trash} label={t('common.delete')} onPress={() => forgetFailedPost(post.id)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%', marginTop: space.xs },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, maxWidth: '100%' },
  words: { flexShrink: 1 },
});
