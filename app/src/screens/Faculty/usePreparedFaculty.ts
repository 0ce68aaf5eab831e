import { useEffect } from 'react';
import { facultyOf } from '@congress/core/programme/faculty';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectProgramme } from '../../shared/redux/programme';
import { useSettled } from '../../shared/utils/useSettled';

/** Sorts thousands of names in a quiet moment, before the user asks for them. */
export function usePreparedFaculty() {
  const programme = useAppSelector(selectProgramme);
  const isSettled = useSettled(programme);
  useEffect(() => {
    if (programme && isSettled) {
      facultyOf(programme);
    }
  }, [programme, isSettled]);
}
