import { useTranslation } from 'react-i18next';
import { api } from '../../shared/redux/appStore';
import { CongressEditor } from './parts/CongressEditor';
import { useConsole } from './parts/useConsole';
import { useVenueForm } from './parts/useVenueForm';

export default function EditCongressScreen() {
  const { t } = useTranslation();
  const { params } = useConsole();
  const form = useVenueForm(
    ({ congress: { name, startDate, endDate, zone } }) => ({
      name,
      startDate,
      endDate,
      timezone: zone.name,
    }),
  );
  return (
    <CongressEditor
      {...form}
      title={t('console.congress')}
      save={(fields, was) =>
        api.call('updateCongress', { params, body: { ...fields, was } })
      }
    />
  );
}
