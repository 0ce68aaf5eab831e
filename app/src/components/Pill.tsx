import { radius, spacing } from '../styles/spacing';
import { makeStyles } from '../styles/theme';
import { AppText } from './AppText';

const TEXT_COLOR = {
  tint: 'onTint',
  plain: 'secondary',
  danger: 'danger',
} as const;

export type PillTone = keyof typeof TEXT_COLOR;

export function Pill({
  label,
  tone = 'tint',
}: {
  label: string;
  tone?: PillTone;
}) {
  const styles = useStyles();
  return (
    <AppText
      size={12}
      weight="medium"
      color={TEXT_COLOR[tone]}
      numberOfLines={1}
      style={[styles.pill, styles[tone]]}
    >
      {label}
    </AppText>
  );
}

const useStyles = makeStyles(colors => ({
  pill: {
    alignSelf: 'flex-start',
    flexShrink: 1,
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: radius.pill,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
  },
  tint: { backgroundColor: colors.tint },
  plain: { backgroundColor: colors.page },
  danger: { backgroundColor: colors.dangerTint },
}));
