import { useTranslation } from 'react-i18next';
import { api } from '../../../shared/redux/appStore';
import { useConsole } from './useConsole';

/** An editor's `removal` for something that goes for good. */
export function useDeleting(
  route: 'deleteRoom' | 'deleteSpeaker' | 'deleteLevel' | 'deletePin',
  id: string | undefined,
) {
  const { t } = useTranslation();
  const { item } = useConsole();
  return id
    ? {
        label: t('common.delete'),
        question: t('console.deleteQuestion'),
        run: () => api.call(route, item(id)),
      }
    : undefined;
}
