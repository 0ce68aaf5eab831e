import { useNavigation } from '@react-navigation/native';
import type { Person } from '@congress/core/contract/people';
import { ListRow } from '../../components/ListRow';
import { PersonAvatar } from '../../components/PersonAvatar';
import type { ReactNode } from 'react';

export function PersonRow({
  person,
  right,
}: {
  person: Person;
  right?: ReactNode;
}) {
  const navigation = useNavigation();
  return (
    <ListRow
      testID="person-row"
      label={person.name}
      detail={person.affiliation}
      left={<PersonAvatar person={person} />}
      right={right}
      onPress={() => navigation.navigate('Person', { id: person.id })}
    />
  );
}
