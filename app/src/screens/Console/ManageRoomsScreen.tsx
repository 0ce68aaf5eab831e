import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { ListScreen } from './parts/ListScreen';
import { roomRows } from './parts/rows';
import { useConsole } from './parts/useConsole';

export default function ManageRoomsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { programme } = useConsole();
  const rows = useMemo(() => roomRows(programme), [programme]);
  return (
    <ListScreen
      title={t('console.rooms')}
      rows={rows}
      empty={t('console.nothingYet')}
      onOpen={({ id }) => navigation.navigate('EditRoom', { id })}
      onAdd={() => navigation.navigate('EditRoom', {})}
    />
  );
}
