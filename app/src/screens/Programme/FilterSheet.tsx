import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { compareText } from '@congress/core/collections';
import {
  acceptsFor,
  facetCounts,
  FACETS,
  withValueToggled,
  type FilterContext,
  type Filters,
} from '@congress/core/programme/filters';
import { naturalKey } from '@congress/core/text/naturalKey';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { spacing } from '../../styles/spacing';
import { valueName } from './valueName';

interface Props {
  /** What would be listed with no filter on. */
  entries: Parameters<typeof facetCounts>[0];
  filters: Filters;
  context: FilterContext;
  onChange(filters: Filters): void;
  onClose(): void;
}

/** A chip has one line, and the count must stay on it. */
const shortened = (name: string) => name.replace(/^(.{30}).{2,}$/u, '$1…');

export function FilterSheet({
  entries,
  filters,
  context,
  onChange,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const accepts = acceptsFor(filters, context);
  const n = entries.filter(entry => accepts(entry.session, entry.talk)).length;
  return (
    <Sheet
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
      {(['starredOnly', 'hidePast'] as const).map(name => (
        <SwitchRow
          key={name}
          label={t(`filters.${name}`)}
          value={filters[name]}
          onChange={value => onChange({ ...filters, [name]: value })}
        />
      ))}
      {FACETS.map(facet => {
        const options = [...facetCounts(entries, facet, filters, context)]
          .map(([value, count]) => {
            const name = valueName(t, context.programme, facet, value);
            return { value, count, name, key: naturalKey(name) };
          })
          .filter(({ value, count }) => count || filters[facet].includes(value))
          .sort((a, b) => compareText(a.key, b.key));
        return (
          options.length > 0 && (
            <Fragment key={facet}>
              <AppText role="heading" weight="bold">
                {t(`filters.${facet}`)}
              </AppText>
              <View style={styles.chips}>
                {options.map(({ value, count, name }) => (
                  <Chip
                    key={value}
                    label={`${shortened(name)} (${count})`}
                    aria-label={`${name}, ${count}`}
                    selected={filters[facet].includes(value)}
                    onPress={() =>
                      onChange(withValueToggled(filters, facet, value))
                    }
                  />
                ))}
              </View>
            </Fragment>
          )
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
