import type { ComponentProps, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../styles/spacing';

export function ChipRow(
  props: ComponentProps<typeof ScrollView> & { ref?: Ref<ScrollView> },
) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
