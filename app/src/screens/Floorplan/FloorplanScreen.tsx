import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import type { Pin } from '@congress/core/programme/model';
import { wordsOf } from '@congress/core/search/words';
import { MapIcon } from '../../assets/icons';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { StoredFile } from '../../components/StoredFile';
import { ZoomView } from '../../components/ZoomView';
import type { ScreenProps } from '../../routes/names';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectProgramme } from '../../shared/redux/programme';
import { byName } from '../../shared/utils/byName';
import { PIN_ICONS } from '../../shared/utils/pinIcons';
import { spacing } from '../../styles/spacing';
import { PinMarker } from './PinMarker';

function matches(names: string, query: string) {
  const words = wordsOf(names);
  return wordsOf(query).every(typed =>
    words.some(word => word.startsWith(typed)),
  );
}

export default function FloorplanScreen({
  route: { params },
}: ScreenProps<'Floorplan'>) {
  const { t } = useTranslation();
  const programme = useAppSelector(selectProgramme);
  const { levels = [], pins = [] } = programme?.venue ?? {};
  const [choice, setChoice] = useState<{
    roomId?: string;
    pinId?: string;
    levelId?: string;
  }>(params ?? {});
  const [query, setQuery] = useState('');
  const selected = pins.find(
    pin => pin.id === choice.pinId || pin.roomId === choice.roomId,
  );
  const levelOf = (id?: string) => levels.find(each => each.id === id);
  const level = levelOf(selected?.levelId ?? choice.levelId) ?? levels[0];

  /** A pin may say "A" where the programme says "Hall A". */
  const namesOf = ({ label, roomId }: Pin) =>
    `${label} ${programme?.roomById.get(roomId ?? '')?.name ?? ''}`;

  function select(pin: Pin) {
    Keyboard.dismiss();
    setQuery('');
    setChoice({ pinId: pin.id });
  }

  if (!level) {
    return (
      <Screen title={t('menu.Floorplan')}>
        <EmptyState
          icon={MapIcon}
          title={t('floorplan.none')}
          message={t('floorplan.noneHelp')}
        />
      </Screen>
    );
  }
  const pinsHere = pins.filter(pin => pin.levelId === level.id);
  return (
    <Screen title={t('menu.Floorplan')}>
      <SearchField
        label={t('floorplan.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {query.trim() ? (
        <FlatList
          data={byName(pins.filter(pin => matches(namesOf(pin), query)))}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.results}
          ListEmptyComponent={<EmptyState title={t('floorplan.noMatch')} />}
          renderItem={({ item }) => (
            <ListRow
              icon={PIN_ICONS[item.kind]}
              label={item.label}
              detail={levelOf(item.levelId)?.name}
              onPress={() => select(item)}
            />
          )}
        />
      ) : (
        <>
          <ChipRow>
            {levels.map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                selected={id === level.id}
                onPress={() => setChoice({ levelId: id })}
              />
            ))}
          </ChipRow>
          {!selected && Boolean(choice.roomId ?? choice.pinId) && (
            <Banner message={t('floorplan.noPin')} />
          )}
          <StoredFile key={level.id} fileId={level.fileId}>
            {uri => (
              <ZoomView
                uri={uri}
                label={level.name}
                size={level}
                focus={selected}
                overlay={(unzoomed, nearest) =>
                  pinsHere.map(pin => (
                    <PinMarker
                      key={pin.id}
                      pin={pin}
                      selected={pin === selected}
                      scale={unzoomed}
                      onPress={event =>
                        nearest(event, pin, pinsHere).then(select)
                      }
                    />
                  ))
                }
              />
            )}
          </StoredFile>
          {selected && (
            <Card role="status" style={styles.place}>
              <AppText weight="medium">{`${selected.label} · ${level.name}`}</AppText>
            </Card>
          )}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  place: { margin: spacing.sm },
  results: { paddingHorizontal: spacing.lg },
});
