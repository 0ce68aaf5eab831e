import type { TFunction } from 'i18next';
import { shallowEqual } from 'react-redux';
import { selectClash } from '../redux/agenda';
import { useAppSelector } from '../redux/hooks';
import { selectProgramme } from '../redux/programme';
import { selectStarredIds } from '../redux/stars';
import type { RootState } from '../redux/types';

function selectMarks(state: RootState, id: string) {
  const starredIds = selectStarredIds(state);
  const talks = selectProgramme(state)?.talksBySession.get(id) ?? [];
  return {
    starred: starredIds.has(id),
    talkCount: talks.filter(talk => starredIds.has(talk.id)).length,
    clash: selectClash(state, id),
  };
}

/** How a session or a talk stands in the user's agenda, in words. */
export function useEntryMarks(id: string, t: TFunction) {
  const { starred, talkCount, clash } = useAppSelector(
    state => selectMarks(state, id),
    shallowEqual,
  );
  const clashWords =
    clash && t(clash === 'certain' ? 'entry.clash' : 'entry.mayClash');
  return {
    starred,
    clashWords,
    starredTalks: talkCount > 0 && t('entry.starredTalks', { n: talkCount }),
    starredWord: starred && t('entry.starred'),
  };
}
