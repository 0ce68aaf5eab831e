import { useTranslation } from 'react-i18next';
import { api } from '../../shared/redux/appStore';
import { CongressEditor } from './parts/CongressEditor';
import { useConsole } from './parts/useConsole';

export default function EditCongressScreen() {
  const { t } = useTranslation();
  const { programme, params } = useConsole();
  const { name, startDate, endDate, zone } = programme.venue.congress;
  return (
    <CongressEditor
      title={t('console.congress')}
      initial={{ name, startDate, endDate, timezone: zone.name }}
      save={body => api.call('updateCongress', { params, body })}
    />
  );
}
