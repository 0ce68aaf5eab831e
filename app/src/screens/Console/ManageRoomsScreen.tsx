import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { byId } from '@congress/core/collections';
import { ListScreen } from './parts/ListScreen';
import { roomRows } from './parts/rows';
import { useConsole } from './parts/useConsole';

export default function ManageRoomsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { programme } = useConsole();
  const rows = useMemo(() => {
    const { levels, pins } = programme.venue;
    const levelById = byId(levels);
    const levelOfRoom = new Map(
      pins.map(pin => [pin.roomId, levelById.get(pin.levelId)?.name]),
    );
    return roomRows(programme).map(row => ({
      ...row,
      detail: levelOfRoom.get(row.id) ?? t('console.noPin'),
    }));
  }, [programme, t]);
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
