import { View } from 'react-native';
import { radius, spacing, TARGET } from '../styles/spacing';
import { makeStyles } from '../styles/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  message: string;
  tone?: 'info' | 'danger';
  action?: { label: string; onPress(): void };
  /** Among cards and fields, and not from edge to edge. */
  inset?: boolean;
  testID?: string;
}

export function Banner({
  message,
  tone = 'info',
  action,
  inset,
  testID,
}: Props) {
  const styles = useStyles();
  const color = tone === 'danger' ? 'danger' : 'onTint';
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      testID={testID}
      style={[styles.banner, styles[tone], inset && styles.inset]}
    >
      <AppText size={14} color={color} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable {...action} style={styles.action}>
          <AppText size={14} weight="bold" color={color}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  banner: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  info: { backgroundColor: colors.tint },
  danger: { backgroundColor: colors.dangerTint },
  inset: { borderRadius: radius.card },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: '67%',
    paddingVertical: spacing.sm,
  },
  action: { justifyContent: 'center' },
}));
