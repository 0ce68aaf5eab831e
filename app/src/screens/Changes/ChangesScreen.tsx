import { FlashList } from '@shopify/flash-list';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LOG_LENGTH } from '@congress/core/changes/log';
import { ChangesIcon } from '../../assets/icons';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { Heading } from '../../components/Heading';
import { Screen } from '../../components/Screen';
import {
  markChangesSeen,
  selectChanges,
} from '../../shared/redux/alerts/changeLog';
import { selectCongress } from '../../shared/redux/congresses';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { selectProgramme } from '../../shared/redux/programme';
import { spacing } from '../../styles/spacing';
import { ChangeRow } from './ChangeRow';

export default function ChangesScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const congressId = useAppSelector(selectCongress)?.id;
  const zone = useAppSelector(selectProgramme)?.zone;
  const changes = useAppSelector(selectChanges);
  // On leaving, so that what is new stays marked while it is read.
  useEffect(
    () => () => {
      if (congressId) {
        // If this can't be saved, the marks come back at the next start.
        dispatch(markChangesSeen(congressId)).catch(() => {});
      }
    },
    [dispatch, congressId],
  );
  const items = changes.flatMap((change, index) =>
    change.own === changes[index - 1]?.own
      ? [change]
      : [t(change.own ? 'changes.own' : 'changes.others'), change],
  );
  return (
    <Screen title={t('menu.Changes')}>
      {changes.length === LOG_LENGTH && (
        <Banner message={t('changes.shortened', { length: LOG_LENGTH })} />
      )}
      {zone && items.length > 0 ? (
        <FlashList
          data={items}
          keyExtractor={item => (typeof item === 'string' ? item : item.id)}
          getItemType={item => typeof item}
          renderItem={({ item }) =>
            typeof item === 'string' ? (
              <Heading style={styles.heading}>{item}</Heading>
            ) : (
              <ChangeRow change={item} zone={zone} />
            )
          }
        />
      ) : (
        <EmptyState
          icon={ChangesIcon}
          title={t('changes.empty')}
          message={t('changes.emptyHint')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
