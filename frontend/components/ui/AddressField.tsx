import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '@/services/context';
import { toastError } from '@/stores/toast';
import { makeStyles } from '@/theme';
import { copyText } from '@/utils/clipboard';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { fieldBox } from './Input';
import { Text } from './Text';

/** A labelled web address, with buttons to copy and to share it. */
export function AddressField({ label, url, hint }: { label: string; url: string; hint?: string }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { sharing } = useServices();
  return (
    <Field label={label} hint={hint}>
      <View style={styles.box}>
        <Text variant="summary" selectable numberOfLines={1} ellipsizeMode="middle" style={styles.address}>
          {url}
        </Text>
        <IconButton
          icon={Copy}
          iconSize={18}
          label={t('common.copy', { name: label })}
          onPress={() => void copyText(url)}
        />
        {sharing.canShareLinks && (
          <IconButton
            icon={Share2}
            iconSize={18}
            label={t('common.share', { name: label })}
            onPress={() => void sharing.shareLink(url).catch(toastError)}
          />
        )}
      </View>
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  box: { ...fieldBox(colors), paddingLeft: 14 },
  address: { flex: 1 },
}));
