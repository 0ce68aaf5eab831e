import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StarIcon } from '../../assets/icons';
import { EmptyState } from '../../components/EmptyState';
import { AwaitingProgramme } from '../../components/AwaitingProgramme';
import { selectAgenda } from '../../shared/redux/agenda';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { selectProgramme } from '../../shared/redux/programme';
import { setStar } from '../../shared/redux/stars';
import { useAfterPaint } from '../../shared/utils/useAfterPaint';
import { AgendaDays } from './AgendaDays';
import type { Removal } from './AgendaRow';
import { UndoBar } from './UndoBar';
import { useBrowse } from './useBrowse';
import { useIsAgendaShown } from './useIsAgendaShown';

export default function AgendaTab() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const browse = useBrowse();
  const isShown = useIsAgendaShown();
  // Out of sight the tab keeps what it last drew, so that a star elsewhere costs it nothing.
  const isCurrent = (drawn: unknown, latest: unknown) =>
    !isShown || drawn === latest;
  const programme = useAppSelector(selectProgramme, isCurrent);
  const agenda = useAppSelector(selectAgenda, isCurrent);
  const [removal, setRemoval] = useState<Removal | null>(null);
  // A star taken away is painted first, and its row goes a frame later.
  const trailing = useAfterPaint(agenda);
  const cards = removal ? trailing : agenda;
  if (removal && !isShown) {
    setRemoval(null);
  }

  if (!programme) {
    return <AwaitingProgramme />;
  }
  return (
    <>
      {cards.length > 0 ? (
        <AgendaDays
          programme={programme}
          cards={cards}
          onRemoved={setRemoval}
        />
      ) : (
        <EmptyState
          icon={StarIcon}
          title={t('agenda.empty')}
          message={t('agenda.emptyHelp')}
          action={browse}
        />
      )}
      {removal && (
        <UndoBar
          message={t('agenda.removed', { title: removal.title })}
          onUndo={() => dispatch(setStar(removal.id, true))}
          onClose={() => setRemoval(null)}
        />
      )}
    </>
  );
}
