import { useNavigation } from '@react-navigation/native';
import type { AgendaCard } from '@congress/core/agenda/agenda';
import { useOpen } from '../../shared/utils/useOpen';

/** Opens a card's meeting or session, or one of its talks. */
export function useOpenCard() {
  const navigation = useNavigation();
  const open = useOpen();
  return (card: AgendaCard, id = card.id) =>
    card.meeting
      ? navigation.navigate('Meetings', { id })
      : open('Session', id);
}
