import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FACETS,
  NO_FILTERS,
  withValueToggled,
  type Filters,
} from '@congress/core/programme/filters';
import type { Programme } from '@congress/core/programme/programme';
import { CloseIcon } from '../../assets/icons';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { valueName } from './valueName';

interface Props {
  programme: Programme;
  filters: Filters;
  onChange(filters: Filters): void;
}

/** Each filter that is on, as a chip that turns it off. */
export const ActiveFilters = memo(function Chips({
  programme,
  filters,
  onChange,
}: Props) {
  const { t } = useTranslation();
  const chips = [
    ...(['starredOnly', 'hidePast'] as const)
      .filter(name => filters[name])
      .map(name => ({
        key: name,
        label: t(`filters.${name}`),
        without: { ...filters, [name]: false },
      })),
    ...FACETS.flatMap(facet =>
      filters[facet].map(value => ({
        key: facet + value,
        label: valueName(t, programme, facet, value),
        without: withValueToggled(filters, facet, value),
      })),
    ),
  ];
  return (
    chips.length > 0 && (
      <ChipRow>
        <Chip
          role="button"
          aria-checked={undefined}
          label={t('filters.clear')}
          onPress={() => onChange(NO_FILTERS)}
        />
        {chips.map(({ key, label, without }) => (
          <Chip
            key={key}
            testID="active-filter"
            selected
            icon={CloseIcon}
            label={label}
            onPress={() => onChange(without)}
          />
        ))}
      </ChipRow>
    )
  );
});
