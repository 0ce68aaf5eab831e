import { useTranslation } from 'react-i18next';
import { api } from '../../../shared/redux/appStore';
import { useConsole } from './useConsole';

/** An editor's `removal` for a session or a talk: it cancels one, or restores a cancelled one. */
export function useCancelling(
  entry: { id: string; cancelled: boolean } | undefined,
) {
  const { t } = useTranslation();
  const { item } = useConsole();
  return (
    entry && {
      label: t(entry.cancelled ? 'console.restore' : 'common.delete'),
      question: entry.cancelled ? undefined : t('console.cancelQuestion'),
      run: () =>
        api.call('setCancelled', {
          ...item(entry.id),
          body: { cancelled: !entry.cancelled },
        }),
    }
  );
}
