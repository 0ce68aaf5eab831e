import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { compareText } from '@congress/core/collections';
import type { Pin, Venue } from '@congress/core/programme/model';
import { nameKey } from '@congress/core/text/fold';
import { naturalKey } from '@congress/core/text/naturalKey';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { PIN_ICONS } from '../../shared/utils/pinIcons';

const MOST_SHOWN = 30;

export const boothsOf = (venue: Venue) =>
  venue.pins.filter(pin => pin.kind === 'booth');

interface Props {
  venue: Venue;
  onChoose(booth: Pin): void;
  onClose(): void;
}

export function BoothSheet({ venue, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const found = boothsOf(venue)
    .filter(booth => nameKey(booth.label).includes(nameKey(typed)))
    .sort((a, b) => compareText(naturalKey(a.label), naturalKey(b.label)));
  return (
    <Sheet title={t('people.chooseBooth')} onClose={onClose}>
      <SearchField
        label={t('people.searchBooths')}
        value={typed}
        onChangeText={setTyped}
      />
      {found.slice(0, MOST_SHOWN).map(booth => (
        <ListRow
          key={booth.id}
          testID="booth-row"
          icon={PIN_ICONS.booth}
          label={booth.label}
          detail={venue.levels.find(level => level.id === booth.levelId)?.name}
          onPress={() => {
            onChoose(booth);
            onClose();
          }}
        />
      ))}
      {(found.length === 0 || found.length > MOST_SHOWN) && (
        <AppText size={14} color="secondary" center>
          {t(found.length === 0 ? 'people.noBooths' : 'people.moreBooths')}
        </AppText>
      )}
    </Sheet>
  );
}
