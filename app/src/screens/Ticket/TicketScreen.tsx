import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { TicketIcon } from '../../assets/icons';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { LastSync } from '../../components/LastSync';
import { Screen } from '../../components/Screen';
import { selectProfile } from '../../shared/redux/account';
import { selectCongress } from '../../shared/redux/congresses';
import { useAppSelector } from '../../shared/redux/hooks';
import { brighten } from '../../shared/services/brightness';
import { useInForeground } from '../../shared/utils/useInForeground';
import { radius, spacing } from '../../styles/spacing';
import { useColors } from '../../styles/theme';

function TicketCode({ code }: { code: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  // iOS keeps the brightness for other apps, so it goes back as soon as this one is left.
  const isShown = useInForeground('inactive');
  useEffect(() => {
    if (isShown) {
      const restoring = brighten().catch(() => null);
      return () => void restoring.then(restore => restore?.());
    }
  }, [isShown]);
  return (
    <>
      <View
        testID="ticket-code"
        accessible
        role="img"
        aria-label={t('ticket.code')}
        style={styles.code}
      >
        <QRCode
          value={code}
          size={248}
          quietZone={48}
          color={colors.ink}
          backgroundColor={colors.paper}
        />
      </View>
      <AppText selectable size={14} color="secondary" center>
        {code}
      </AppText>
    </>
  );
}

export default function TicketScreen() {
  const { t } = useTranslation();
  const congress = useAppSelector(selectCongress);
  const holder = useAppSelector(selectProfile);
  return (
    <Screen title={t('menu.Ticket')} scroll>
      {congress && (
        <Card style={styles.ticket}>
          <AppText color="secondary" center>
            {congress.name}
          </AppText>
          <AppText size={24} weight="bold" center>
            {holder?.name}
          </AppText>
          <AppText weight="medium" color="link" center>
            {congress.ticket.type || t(`roles.${congress.ticket.role}`)}
          </AppText>
          {congress.ticket.status === 'revoked' ? (
            <EmptyState
              icon={TicketIcon}
              title={t('ticket.revoked')}
              message={t('ticket.revokedHelp')}
            />
          ) : (
            <TicketCode code={congress.ticket.code} />
          )}
          {congress.ticket.status === 'used' && (
            <AppText center>{t('ticket.used')}</AppText>
          )}
        </Card>
      )}
      <LastSync />
    </Screen>
  );
}

const styles = StyleSheet.create({
  ticket: { alignItems: 'center', gap: spacing.md },
  code: { borderRadius: radius.card, overflow: 'hidden' },
});
