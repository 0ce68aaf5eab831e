import type { Person } from '@congress/core/contract/people';
import { Avatar } from './Avatar';
import { useAppSelector } from '../shared/redux/hooks';
import { selectOpenCongressId } from '../shared/redux/social/badges';
import { useFile } from '../shared/utils/useFile';

export function PersonAvatar({
  person,
  size,
}: {
  person: Pick<Person, 'name' | 'photoId'> | null;
  size?: number;
}) {
  const congressId = useAppSelector(selectOpenCongressId);
  const id = congressId && person?.photoId;
  const { uri } = useFile(
    id ? { id, path: `/congresses/${congressId}/photos/${id}` } : null,
  );
  return <Avatar name={person?.name ?? '?'} uri={uri} size={size} />;
}
