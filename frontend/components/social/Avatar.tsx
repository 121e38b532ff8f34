import type { Person } from '@mynah/core/api/moderation';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, tint, useColors } from '@/theme';
import { initialsOf } from '@/utils/people';

const INKS = ['accent', 'music', 'effects', 'danger'] as const;

/** A person's initials, in a colour that is theirs everywhere. Their name always stands beside it. */
export function Avatar({ person, size = 36 }: { person: Person; size?: number }) {
  const ink = INKS[parseInt(person.id.slice(-2), 16) % INKS.length] ?? 'accent';
  const backgroundColor = tint(useColors()[ink], 0.11);
  const initials = initialsOf(person.displayName);
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      {initials ? (
        <Text size={Math.round(size * 0.37)} weight={700} color={ink} maxFontSizeMultiplier={1}>
          {initials}
        </Text>
      ) : (
        <Icon icon={UserRound} size={size / 2} color={ink} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
