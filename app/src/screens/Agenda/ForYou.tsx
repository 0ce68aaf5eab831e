import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { suggestionsFor } from '@congress/core/agenda/planning';
import type { Day } from '@congress/core/programme/model';
import type { Programme } from '@congress/core/programme/programme';
import type { Suggestion } from '@congress/core/suggestions/suggest';
import { AppText } from '../../components/AppText';
import { EntryRow } from '../../components/EntryRow';
import { Heading } from '../../components/Heading';
import { selectAgenda } from '../../shared/redux/agenda';
import { useAppDispatch } from '../../shared/redux/hooks';
import { spacing } from '../../styles/spacing';
import { useIsAgendaShown } from './useIsAgendaShown';

interface Props {
  programme: Programme;
  day: Day;
}

/** Long enough for the agenda above to be painted first. */
const AFTER_PAINT_MS = 300;

/** Worked out each time the day comes into view. They then hold still while the user stars them. */
export const ForYou = memo(function Suggestions({ programme, day }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isShown = useIsAgendaShown();
  const [suggestions, setSuggestions] = useState<Suggestion[]>([]);
  useEffect(() => {
    if (!isShown) {
      return;
    }
    const timer = setTimeout(() => {
      const agenda = dispatch((_, getState) => selectAgenda(getState()));
      setSuggestions(suggestionsFor(programme, agenda, day, Date.now()));
    }, AFTER_PAINT_MS);
    return () => clearTimeout(timer);
  }, [dispatch, programme, day, isShown]);

  return (
    suggestions.length > 0 && (
      <View style={styles.list}>
        <Heading>{t('agenda.forYou')}</Heading>
        {suggestions.map(({ session, reason }) => (
          <View key={session.id} testID="suggestion-row" style={styles.one}>
            <AppText size={14} color="secondary">
              {t(`agenda.reason.${reason.kind}`, { value: reason.value })}
            </AppText>
            <EntryRow id={session.id} />
          </View>
        ))}
      </View>
    )
  );
});

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  one: { gap: spacing.xs },
});
