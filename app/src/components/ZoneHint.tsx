import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Instant, Zone } from '@congress/core/programme/model';
import { HOUR } from '@congress/core/time/zone';
import { AppText } from './AppText';
import { deviceLead } from '../shared/utils/format';
import { useFormat } from '../shared/utils/useFormat';
import { spacing } from '../styles/spacing';

/** Says that times are the congress's, when the device's clock differs from them. */
export function ZoneHint({ at, zone }: { at: Instant; zone: Zone }) {
  const { t } = useTranslation();
  const format = useFormat();
  const lead = deviceLead(at, zone);
  return (
    lead !== 0 && (
      <AppText
        testID="zone-hint"
        size={12}
        color="secondary"
        style={styles.hint}
      >
        {t(lead > 0 ? 'programme.zoneAhead' : 'programme.zoneBehind', {
          place: zone.name.replace(/.*\//, '').replace(/_/g, ' '),
          hours: format.number(Math.abs(lead) / HOUR),
        })}
      </AppText>
    )
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
