import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_WIDTH, spacing } from '../styles/spacing';
import { makeStyles } from '../styles/theme';
import { Header, type HeaderProps } from './Header';

interface Props extends HeaderProps {
  children?: ReactNode;
  /** Pads, spaces and scrolls the children. Without it they fill the screen, as a list needs. */
  scroll?: boolean;
  /** Takes the place of the bottom inset. */
  footer?: ReactNode;
}

export function Screen({ children, scroll, footer, ...header }: Props) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Header {...header} />
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.padded]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.column, styles.fill]}>{children}</View>
      )}
      {footer ?? <View style={{ height: bottom }} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  padded: { flexGrow: 1, padding: spacing.lg, gap: spacing.lg },
  fill: { flex: 1 },
}));
