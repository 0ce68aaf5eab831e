import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import type { Colors } from '../styles/colors';
import { fonts, textScale } from '../styles/fonts';
import { makeStyles } from '../styles/theme';

export interface AppTextProps extends TextProps {
  size?: keyof typeof sizes;
  weight?: keyof typeof fonts;
  color?: keyof Colors;
  center?: boolean;
}

export function AppText({
  size = 16,
  weight = 'regular',
  color = 'text',
  center,
  style,
  ...props
}: AppTextProps) {
  const ink = useInks()[color];
  // A phone applies the limit by itself.
  const most = props.maxFontSizeMultiplier ?? textScale;
  const limited = most < textScale && sized(size, most);
  return (
    <Text
      {...props}
      style={[
        sizes[size],
        limited,
        faces[weight],
        ink,
        center && faces.center,
        style,
      ]}
    />
  );
}

const sized = (points: number, scale = textScale): TextStyle => ({
  fontSize: points * scale,
  lineHeight: Math.round(points * scale * 1.35),
  // Otherwise a browser keeps a long word whole, and it pushes its neighbours away.
  minWidth: 0,
});

// Sheets, not inline styles, which a browser would have to work out for each text.
const sizes = StyleSheet.create({
  12: sized(12),
  14: sized(14),
  16: sized(16),
  18: sized(18),
  20: sized(20),
  24: sized(24),
});
const faces = StyleSheet.create({ ...fonts, center: { textAlign: 'center' } });
const useInks = makeStyles(colors =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }]),
  ),
);
