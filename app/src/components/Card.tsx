import { View, type ViewProps } from 'react-native';
import { radius, spacing } from '../styles/spacing';
import { makeStyles } from '../styles/theme';

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[useStyles().card, style]} />;
}

const useStyles = makeStyles(colors => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    padding: spacing.lg,
    gap: spacing.sm,
    boxShadow: '0 1px 2px ' + colors.shadow,
  },
}));
