import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TARGET } from '../styles/spacing';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. Left out where the control's own text names it. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ label, style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || props.disabled) && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  dimmed: { opacity: 0.55 },
});
