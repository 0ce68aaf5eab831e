import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { ListScreen } from './parts/ListScreen';
import { speakerRows } from './parts/rows';
import { useConsole } from './parts/useConsole';

export default function ManageSpeakersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { programme } = useConsole();
  const rows = useMemo(() => speakerRows(programme), [programme]);
  return (
    <ListScreen
      title={t('console.speakers')}
      rows={rows}
      empty={t('console.nothingYet')}
      onOpen={({ id }) => navigation.navigate('EditSpeaker', { id })}
      onAdd={() => navigation.navigate('EditSpeaker', {})}
    />
  );
}
