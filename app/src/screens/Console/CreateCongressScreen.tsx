import { useTranslation } from 'react-i18next';
import { api } from '../../shared/redux/appStore';
import { CongressEditor } from './parts/CongressEditor';

export default function CreateCongressScreen() {
  const { t } = useTranslation();
  return (
    <CongressEditor
      title={t('console.newCongress')}
      initial={{ name: '', startDate: '', endDate: '', timezone: '' }}
      save={body => api.call('createCongress', { body })}
    />
  );
}
