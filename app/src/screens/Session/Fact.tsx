import { StyleSheet, View } from 'react-native';
import { ForwardIcon, type Icon } from '../../assets/icons';
import { RowText } from '../../components/RowText';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../styles/spacing';
import { useColors } from '../../styles/theme';

interface Props {
  icon: Icon;
  text: string;
  detail?: string | false;
  onPress?(): void;
  testID?: string;
}

/** One line of an entry's summary, which may lead somewhere. */
export function Fact({ icon: Symbol, text, detail, onPress, testID }: Props) {
  const colors = useColors();
  const Row = onPress ? Touchable : View;
  return (
    <Row testID={testID} onPress={onPress} style={styles.row}>
      <Symbol size={20} color={colors.accent} />
      <RowText title={text} detail={detail} />
      {onPress && <ForwardIcon size={20} color={colors.secondary} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
});
