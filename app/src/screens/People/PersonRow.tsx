import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import type { Person } from '@congress/core/contract/people';
import type { Role } from '@congress/core/people';
import { ListRow } from '../../components/ListRow';
import { PersonAvatar } from '../../components/PersonAvatar';

export function PersonRow({ person }: { person: Person & { role?: Role } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, affiliation, role = 'attendee' } = person;
  return (
    <ListRow
      testID="person-row"
      label={name}
      detail={[role !== 'attendee' && t(`roles.${role}`), affiliation]
        .filter(Boolean)
        .join(' · ')}
      left={<PersonAvatar person={person} />}
      onPress={() => navigation.navigate('Person', { id })}
    />
  );
}
