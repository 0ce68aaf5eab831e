import { Text, type TextProps } from 'react-native';
import type { Colors } from '../styles/colors';
import { fonts, textScale } from '../styles/fonts';
import { useColors } from '../styles/theme';

export interface AppTextProps extends TextProps {
  size?: 12 | 14 | 16 | 18 | 20 | 24;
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
  const fontSize = size * textScale;
  const look = {
    ...fonts[weight],
    fontSize,
    lineHeight: Math.round(fontSize * 1.35),
    color: useColors()[color],
    textAlign: center ? ('center' as const) : undefined,
  };
  return <Text {...props} style={[look, style]} />;
}
