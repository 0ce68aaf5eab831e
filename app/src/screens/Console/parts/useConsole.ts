import { useMutation } from '@tanstack/react-query';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { selectProgramme } from '../../../shared/redux/programme';
import { syncNow } from '../../../shared/redux/sync';

/** The open congress, for screens behind `forOrganizers`. */
export function useConsole() {
  const programme = useAppSelector(selectProgramme);
  if (!programme) {
    throw new Error('The console needs a programme.');
  }
  const congressId = programme.venue.congress.id;
  return {
    programme,
    params: { congressId },
    item: (id: string) => ({ params: { congressId, id } }),
  };
}

/** A change on the server. It ends once this device shows its result. */
export function useChange<Input = void, Result = unknown>(
  change: (input: Input) => Promise<Result>,
) {
  const dispatch = useAppDispatch();
  return useMutation({
    async mutationFn(input: Input) {
      const result = await change(input);
      await dispatch(syncNow());
      return result;
    },
  });
}
