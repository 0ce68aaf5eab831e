import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Icon } from '../assets/icons';
import { spacing } from '../styles/spacing';
import { useColors } from '../styles/theme';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  detail?: string | null;
  icon?: Icon;
  left?: ReactNode;
  right?: ReactNode;
}

/** A screen reader reads all of its text. */
export function ListRow({
  label,
  detail,
  icon: Symbol,
  left,
  right,
  style,
  ...props
}: Props) {
  const colors = useColors();
  return (
    <Touchable {...props} style={[styles.row, style]}>
      {Symbol ? <Symbol size={22} color={colors.accent} /> : left}
      <View style={styles.words}>
        <AppText weight="medium">{label}</AppText>
        {detail ? (
          <AppText size={14} color="secondary">
            {detail}
          </AppText>
        ) : null}
      </View>
      {right}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  words: { flex: 1 },
});
