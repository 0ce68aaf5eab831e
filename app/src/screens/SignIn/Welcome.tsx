import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import mark from '../../assets/mark.json';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LanguageChoice } from '../../components/LanguageChoice';
import { radius, spacing } from '../../styles/spacing';
import { makeStyles, useColors } from '../../styles/theme';

/** The app's mark and name, a card for the step at hand, and the languages. */
export function Welcome({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { paddingTop: top }]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.column,
          { paddingBottom: bottom + spacing.lg },
        ]}
      >
        <View style={styles.brand}>
          <View aria-hidden style={styles.mark}>
            <Svg width={40} height={40} viewBox="0 0 24 24">
              <Path d={mark.path} fill={colors.onPrimary} fillRule="evenodd" />
            </Svg>
          </View>
          <AppText role="heading" size={24} weight="bold" center>
            {t('common.appName')}
          </AppText>
          <AppText color="onTint" center>
            {t('signIn.tagline')}
          </AppText>
        </View>
        <Card style={styles.card}>{children}</Card>
        <LanguageChoice bare />
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.tint },
  column: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    padding: spacing.lg,
    gap: spacing.lg,
  },
  brand: { gap: spacing.xs, marginBottom: spacing.sm },
  mark: {
    alignSelf: 'center',
    padding: spacing.md,
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  card: { gap: spacing.md },
}));
