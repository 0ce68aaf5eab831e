import type { Speaker } from '@congress/core/programme/model';
import { ForwardIcon } from '../assets/icons';
import { useOpen } from '../shared/utils/useOpen';
import { useColors } from '../styles/theme';
import { ListRow } from './ListRow';
import { SpeakerAvatar } from './SpeakerAvatar';

export function SpeakerRow({ speaker }: { speaker: Speaker }) {
  const open = useOpen();
  return (
    <ListRow
      testID="speaker-row"
      label={speaker.name}
      detail={speaker.affiliation}
      left={<SpeakerAvatar speaker={speaker} />}
      right={<ForwardIcon size={20} color={useColors().secondary} />}
      onPress={() => open('Speaker', speaker.id)}
    />
  );
}
