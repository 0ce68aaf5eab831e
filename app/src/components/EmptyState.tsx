import { StyleSheet, View } from 'react-native';
import type { Icon } from '../assets/icons';
import { spacing } from '../styles/spacing';
import { useColors } from '../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';

interface Props {
  title: string;
  message?: string;
  icon?: Icon;
  action?: { label: string; onPress(): void };
  testID?: string;
}

export function EmptyState({
  title,
  message,
  icon: Symbol,
  action,
  testID,
}: Props) {
  const colors = useColors();
  return (
    <View testID={testID} style={styles.empty}>
      {Symbol && <Symbol size={48} strokeWidth={1.5} color={colors.accent} />}
      <AppText size={18} weight="medium" center style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText size={14} color="secondary" center style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {action && <Button kind="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  text: { alignSelf: 'stretch' },
});
