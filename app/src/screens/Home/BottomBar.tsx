import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  CalendarIcon,
  ChatIcon,
  PeopleIcon,
  StarIcon,
} from '../../assets/icons';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Touchable } from '../../components/Touchable';
import type { TabName } from '../../routes/names';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectBadges } from '../../shared/redux/social/badges';
import { CONTENT_WIDTH, spacing } from '../../styles/spacing';
import { makeStyles, useColors } from '../../styles/theme';

const TABS = [
  ['programme', CalendarIcon],
  ['agenda', StarIcon],
  ['people', PeopleIcon],
  ['chats', ChatIcon],
] as const;

export function BottomBar({
  active,
  onSelect,
}: {
  active: TabName;
  onSelect(tab: TabName): void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const unread = useAppSelector(state => selectBadges(state).chats);
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottom }]}>
      {TABS.map(([name, Symbol]) => (
        <Touchable
          key={name}
          role="tab"
          aria-selected={name === active}
          testID={`tab-${name}`}
          label={
            name === 'chats' && unread > 0
              ? `${t('tabs.chats')} (${unread})`
              : t(`tabs.${name}`)
          }
          onPress={() => onSelect(name)}
          style={styles.tab}
        >
          <Symbol
            size={24}
            color={name === active ? colors.accent : colors.secondary}
          />
          <AppText
            size={12}
            weight="medium"
            numberOfLines={1}
            maxFontSizeMultiplier={1.25}
            color={name === active ? 'link' : 'secondary'}
            style={styles.label}
          >
            {t(`tabs.${name}`)}
          </AppText>
          {name === 'chats' && (
            <View style={styles.badge}>
              <Badge count={unread} />
            </View>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  tab: {
    flex: 1,
    maxWidth: CONTENT_WIDTH / TABS.length,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  badge: { position: 'absolute', top: spacing.xs, left: '55%' },
  label: { maxWidth: '100%' },
}));
