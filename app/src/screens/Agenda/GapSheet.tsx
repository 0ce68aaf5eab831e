import { useEffect } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { sessionsFitting } from '@congress/core/agenda/planning';
import type { Programme, Span } from '@congress/core/programme/programme';
import { EmptyState } from '../../components/EmptyState';
import { EntryRow } from '../../components/EntryRow';
import { Sheet } from '../../components/Sheet';
import { useFormat } from '../../shared/utils/useFormat';

export function GapSheet({
  gap,
  programme,
  onClose,
}: {
  gap: Span;
  programme: Programme;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('blur', onClose),
    [navigation, onClose],
  );
  const sessions = sessionsFitting(programme, gap);
  return (
    <Sheet
      title={t('agenda.free', { span: format.span(gap, programme.zone) })}
      onClose={onClose}
    >
      {sessions.map(({ id }) => (
        <EntryRow key={id} id={id} testID="gap-row" />
      ))}
      {sessions.length === 0 && <EmptyState title={t('agenda.nothingFits')} />}
    </Sheet>
  );
}
