import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  kindsOf,
  timeChanged,
  type Listing,
} from '@congress/core/changes/changes';
import type { LoggedChange } from '@congress/core/changes/log';
import type { Zone } from '@congress/core/programme/model';
import { calendarDayOf } from '@congress/core/time/zone';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import type { Format } from '../../shared/utils/format';
import { timeAndPlace } from '../../shared/utils/timeAndPlace';
import { useFormat } from '../../shared/utils/useFormat';
import { spacing } from '../../styles/spacing';

interface Props {
  change: LoggedChange;
  zone: Zone;
}

/** The old time or room, without what stayed the same. */
function whatMoved(
  before: Listing,
  after: Listing,
  zone: Zone,
  format: Format,
) {
  const room = before.roomId === after.roomId ? null : before.room;
  const dayOf = ({ startsAt }: Listing) => calendarDayOf(startsAt, zone);
  if (dayOf(before) !== dayOf(after)) {
    return timeAndPlace({ ...before, room }, zone, format);
  }
  return [
    (timeChanged(before, after) || !room) && format.span(before, zone),
    room,
  ]
    .filter(Boolean)
    .join(', ');
}

export function ChangeRow({ change, zone }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, before, after, seen } = change;
  const listing = after ?? before;
  if (!listing) {
    return null;
  }
  const kinds = kindsOf(change);
  const slot = timeAndPlace(listing, zone, format);
  const current = kinds.includes('moved')
    ? t('changes.now', { value: slot })
    : slot;
  const former = kinds.flatMap(kind =>
    before && after
      ? t('changes.was', {
          value:
            kind === 'moved'
              ? whatMoved(before, after, zone, format)
              : before.title,
        })
      : [],
  );
  const names = kinds.map(kind => t(`changes.kinds.${kind}`));
  return (
    <Touchable
      testID="change-row"
      style={styles.row}
      onPress={() => navigation.navigate('Session', { id })}
    >
      <Card>
        <View style={styles.pills}>
          {names.map(name => (
            <Pill key={name} label={name} tone={after ? 'tint' : 'danger'} />
          ))}
          {!seen && <Pill label={t('changes.new')} tone="plain" />}
        </View>
        <AppText weight="medium" style={!after && styles.cancelled}>
          {listing.title}
        </AppText>
        <AppText size={14}>{current}</AppText>
        {former.map(line => (
          <AppText key={line} size={14} color="secondary">
            {line}
          </AppText>
        ))}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cancelled: { textDecorationLine: 'line-through' },
});
