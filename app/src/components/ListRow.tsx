import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Icon } from '../assets/icons';
import { spacing } from '../styles/spacing';
import { useColors } from '../styles/theme';
import { RowText } from './RowText';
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
      <RowText title={label} detail={detail} />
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
});
