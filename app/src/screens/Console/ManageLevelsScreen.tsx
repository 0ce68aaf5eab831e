import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { ListScreen } from './parts/ListScreen';
import { useConsole } from './parts/useConsole';

export default function ManageLevelsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { levels } = useConsole().programme.venue;
  const rows = useMemo(
    () => levels.map(({ id, name }) => ({ id, label: name })),
    [levels],
  );
  return (
    <ListScreen
      title={t('console.levels')}
      rows={rows}
      empty={t('console.nothingYet')}
      onOpen={({ id }) => navigation.navigate('EditLevel', { id })}
      onAdd={() => navigation.navigate('EditLevel', {})}
    />
  );
}
