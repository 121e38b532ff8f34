import { StyleSheet, View } from 'react-native';
import { Prose } from '@/components/ui/Prose';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { space } from '@/theme';

/** A labelled text that folds when it is long. With no text, nothing is drawn. */
export function EpisodeText({ title, text }: { title: string; text: string }) {
  if (!text) return null;
  return (
    <View style={styles.section}>
      <SectionLabel title={title} />
      <Prose text={text} folded />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
