import {
  useCallback,
  useMemo,
  useState,
  type Dispatch,
  type SetStateAction,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { compareText } from '@congress/core/collections';
import {
  acceptsFor,
  facetCounts,
  FACETS,
  facetValueOf,
  withValueToggled,
  type Facet,
  type FilterContext,
  type Filters,
} from '@congress/core/programme/filters';
import { naturalKey } from '@congress/core/text/naturalKey';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { Tabs } from '../../components/Tabs';
import { FilterOption } from './FilterOption';
import { valueName } from './valueName';

interface Props {
  /** What would be listed with no filter on. */
  entries(): Parameters<typeof facetCounts>[0];
  filters: Filters;
  context: FilterContext;
  onChange: Dispatch<SetStateAction<Filters>>;
  onClose(): void;
}

export function FilterSheet({
  filters,
  context,
  onChange,
  onClose,
  ...props
}: Props) {
  const { t } = useTranslation();
  const { programme } = context;
  const listEntries = props.entries;
  const entries = useMemo(listEntries, [listEntries]);
  const facets = useMemo(
    () =>
      FACETS.filter(each =>
        programme.sessions.some(session => facetValueOf(session, each)),
      ),
    [programme],
  );
  const [facet, setFacet] = useState<Facet>(facets[0] ?? 'type');
  const toggle = useCallback(
    (value: string) => onChange(was => withValueToggled(was, facet, value)),
    [onChange, facet],
  );
  const options = [...facetCounts(entries, facet, filters, context)]
    .map(([value, count]) => {
      const name = valueName(t, programme, facet, value);
      return { value, count, name, order: naturalKey(name) };
    })
    .sort((a, b) => compareText(a.order, b.order));
  const accepts = acceptsFor(filters, context);
  const n = entries.filter(entry => accepts(entry.session, entry.talk)).length;

  return (
    <Sheet
      tall
      title={t('filters.title')}
      onClose={onClose}
      footer={
        <Button
          testID="filters-done"
          label={t('filters.show', { n })}
          onPress={onClose}
        />
      }
    >
      <View>
        {(['starredOnly', 'hidePast'] as const).map(name => (
          <SwitchRow
            key={name}
            label={t(`filters.${name}`)}
            value={filters[name]}
            onChange={value => onChange({ ...filters, [name]: value })}
          />
        ))}
        <Tabs<Facet>
          value={facet}
          onChange={setFacet}
          options={facets.map(value => {
            const { length } = filters[value];
            const label =
              t(`filters.${value}`) + (length ? ` (${length})` : '');
            return { value, label, testID: `filter-${value}` };
          })}
        />
        {options.map(({ value, name, count }) => (
          <FilterOption
            key={value}
            value={value}
            name={name}
            count={count}
            checked={filters[facet].includes(value)}
            onToggle={toggle}
          />
        ))}
      </View>
    </Sheet>
  );
}
