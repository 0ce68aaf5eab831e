import { StyleSheet } from 'react-native';
import type { Icon } from '../assets/icons';
import type { Colors } from '../styles/colors';
import { useColors } from '../styles/theme';
import { Touchable, type TouchableProps } from './Touchable';

export function IconButton({
  icon: Symbol,
  color = 'text',
  style,
  ...props
}: TouchableProps & { label: string; icon: Icon; color?: keyof Colors }) {
  const colors = useColors();
  return (
    <Touchable {...props} style={[styles.button, style]}>
      <Symbol size={24} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
