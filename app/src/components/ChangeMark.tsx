import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChangesIcon } from '../assets/icons';
import { selectChanges } from '../shared/redux/alerts/changeLog';
import { useAppSelector } from '../shared/redux/hooks';
import { Chip } from './Chip';

/** Shown until the user has seen the change to one of these sessions or talks. */
export function ChangeMark({ ids }: { ids: string[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const changed = useAppSelector(state =>
    selectChanges(state).some(
      change => change.own && !change.seen && ids.includes(change.id),
    ),
  );
  return changed ? (
    <View style={styles.mark}>
      <Chip
        selected
        role="button"
        aria-checked={undefined}
        testID="change-mark"
        icon={ChangesIcon}
        label={t('changes.mark')}
        onPress={() => navigation.navigate('Changes')}
      />
    </View>
  ) : null;
}

const styles = StyleSheet.create({ mark: { alignSelf: 'flex-start' } });
