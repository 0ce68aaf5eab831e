import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackIcon } from '../assets/icons';
import { CONTENT_WIDTH, spacing, TARGET } from '../styles/spacing';
import { makeStyles } from '../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface HeaderProps {
  title: string;
  subtitle?: ReactNode;
  back?: boolean;
  action?: ReactNode;
}

export function Header({ title, subtitle, back = true, action }: HeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top + spacing.xs }]}>
      <View style={styles.bar}>
        <View style={styles.slot}>
          {back && navigation.canGoBack() && (
            <IconButton
              icon={BackIcon}
              label={t('common.back')}
              testID="back"
              onPress={() => navigation.goBack()}
            />
          )}
        </View>
        <View style={styles.title}>
          <AppText
            role="heading"
            size={18}
            weight="bold"
            center
            maxFontSizeMultiplier={1.5}
            numberOfLines={subtitle ? 1 : 2}
            style={styles.words}
          >
            {title}
          </AppText>
          {subtitle}
        </View>
        <View style={styles.slot}>{action}</View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  header: {
    alignItems: 'center',
    padding: spacing.xs,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  bar: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
  },
  slot: { minWidth: TARGET, minHeight: TARGET, flexDirection: 'row' },
  title: { flex: 1, alignItems: 'center' },
  words: { alignSelf: 'stretch' },
}));
