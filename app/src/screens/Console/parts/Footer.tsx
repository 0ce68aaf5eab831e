import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, spacing } from '../../../styles/spacing';
import { makeStyles } from '../../../styles/theme';

/** Keeps a long screen's main button in sight. */
export function Footer({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: bottom }]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  column: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    gap: spacing.sm,
  },
}));
