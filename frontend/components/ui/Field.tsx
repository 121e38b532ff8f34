import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  optional?: boolean;
}

/** A label above a control, and its hint or error below. */
export function Field({
  label,
  hint,
  optional,
  error,
  children,
}: FieldProps & { error?: string; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text variant="section" style={styles.label}>
          {label}
        </Text>
        {optional && (
          <Text variant="caption" color="faint">
            {t('forms.optional')}
          </Text>
        )}
      </View>
      {children}
      {error ? (
        <Text variant="summary" color="danger" role="alert">
          {error}
        </Text>
      ) : (
        !!hint && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labels: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
});
