import type { Speaker } from '@congress/core/programme/model';
import { congressFile } from '../shared/redux/alerts/files';
import { selectCongress } from '../shared/redux/congresses';
import { useAppSelector } from '../shared/redux/hooks';
import { useFile } from '../shared/utils/useFile';
import { Avatar } from './Avatar';

export function SpeakerAvatar({
  speaker,
  size,
}: {
  speaker: Speaker;
  size?: number;
}) {
  const congressId = useAppSelector(state => selectCongress(state)?.id);
  const { photoId, name } = speaker;
  const photo = useFile(
    congressId && photoId ? congressFile(congressId, photoId) : null,
  );
  return <Avatar name={name} uri={photo.uri} size={size} />;
}
