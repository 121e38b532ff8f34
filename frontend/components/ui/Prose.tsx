import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as Span, View } from 'react-native';
import { makeStyles, space } from '@/theme';
import { openLink } from '@/utils/links';
import { Button } from './Button';
import { Text } from './Text';

/** Punctuation at the end of an address belongs to the sentence. */
const ADDRESS = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)'’”।])/i;

const FOLDED_LINES = 4;
const FOLDED_FROM_LENGTH = 440;

/** A creator's plain text, whose web addresses can be opened. With `folded`, a long one starts as a few lines. */
export function Prose({ text, folded }: { text: string; folded?: boolean }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const folds = folded && (text.length > FOLDED_FROM_LENGTH || text.split('\n').length > FOLDED_LINES);
  const link = (url: string, key: number) => (
    <Span key={key} role="link" style={styles.link} onPress={() => openLink(url)}>
      {url}
    </Span>
  );
  return (
    <View>
      <Text
        color="secondary"
        selectable
        numberOfLines={folds && !isOpen ? FOLDED_LINES : undefined}
        style={styles.text}
      >
        {text.split(ADDRESS).map((part, index) => (index % 2 ? link(part, index) : part))}
      </Text>
      {folds && (
        <Button
          variant="plain"
          label={t(isOpen ? 'catalog.less' : 'catalog.more')}
          aria-expanded={isOpen}
          style={styles.toggle}
          onPress={() => setOpen(!isOpen)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  text: { lineHeight: 22 },
  link: { color: colors.accent, textDecorationLine: 'underline' },
  toggle: { alignSelf: 'flex-start', marginLeft: -space.md, marginBottom: -space.md },
}));
