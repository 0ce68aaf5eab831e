import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { PeopleIcon } from '../assets/icons';
import { Button } from './Button';
import { api } from '../shared/redux/appStore';
import { useAppSelector } from '../shared/redux/hooks';
import { selectOpenCongressId } from '../shared/redux/social/badges';
import { PEOPLE_KEY } from '../shared/utils/usePeople';

/** Leads from a faculty entry to the member behind it, if they are in the directory. */
export function SpeakerContact({ speakerId }: { speakerId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = {
    congressId: useAppSelector(selectOpenCongressId),
    speakerId,
  };
  const id = useQuery({
    queryKey: [PEOPLE_KEY, 'faculty', params],
    queryFn: () => api.call('getFacultyAccount', { params }),
  }).data?.personId;
  return id ? (
    <Button
      kind="secondary"
      icon={PeopleIcon}
      label={t('people.connect')}
      onPress={() => navigation.navigate('Person', { id })}
    />
  ) : null;
}
