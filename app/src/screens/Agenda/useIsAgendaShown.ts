import { useIsFocused, useRoute } from '@react-navigation/native';
import type { ScreenProps } from '../../routes/names';

/** Visited tabs stay mounted, behind another tab or screen. */
export function useIsAgendaShown() {
  const { params } = useRoute<ScreenProps<'Home'>['route']>();
  return useIsFocused() && params?.tab === 'agenda';
}
