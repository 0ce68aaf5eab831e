import { radius, spacing } from '../styles/spacing';
import { makeStyles } from '../styles/theme';
import { AppText } from './AppText';

export function Badge({ count }: { count: number }) {
  const styles = useStyles();
  return count > 0 ? (
    <AppText
      size={12}
      weight="bold"
      color="onDanger"
      center
      maxFontSizeMultiplier={1.2}
      style={styles.badge}
    >
      {count > 99 ? '99+' : count}
    </AppText>
  ) : null;
}

const useStyles = makeStyles(colors => ({
  badge: {
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.danger,
  },
}));
