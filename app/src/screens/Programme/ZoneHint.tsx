import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Instant, Zone } from '@congress/core/programme/model';
import { AppText } from '../../components/AppText';
import { differsFromDevice } from '../../shared/utils/differsFromDevice';
import { useFormat } from '../../shared/utils/useFormat';
import { spacing } from '../../styles/spacing';

export function ZoneHint({ at, zone }: { at: Instant; zone: Zone }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    differsFromDevice(at, zone) && (
      <AppText
        testID="zone-hint"
        size={12}
        color="secondary"
        style={styles.hint}
      >
        {t('programme.zoneHint', {
          place: zone.name.replace(/.*\//, '').replace(/_/g, ' '),
          time: format.time(at, zone),
          deviceTime: format.deviceDayAndTime(at),
        })}
      </AppText>
    )
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
