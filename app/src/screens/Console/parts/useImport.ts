import { useState } from 'react';
import { useMutation } from '@tanstack/react-query';
import type {
  ImportChoices,
  ImportStage,
  ImportState,
} from '@congress/core/contract/imports';
import { Unreachable } from '../../../network/errors';
import { api } from '../../../shared/redux/appStore';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { syncNow } from '../../../shared/redux/sync';
import { pickDocument } from '../../../shared/services/documents';
import { useConsole } from './useConsole';

const POLL_MS = 300;
/** The import runs on without us, so a lost reply doesn't end the wait for it. */
const LOST_REPLIES = 3;

export type Outcome = Extract<ImportState, { status: 'done' | 'refused' }>;

/** Uploads a file, then previews or applies it with the choices made so far. */
export function useImport() {
  const dispatch = useAppDispatch();
  const { params } = useConsole();
  const [file, setFile] = useState<{ name: string; importId: string } | null>(
    null,
  );
  const [choices, setChoices] = useState<ImportChoices>({});
  const [stage, setStage] = useState<ImportStage | 'sending' | null>(null);
  /** It stays while the next run is under way, so that the screen keeps its place. */
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  async function follow(importId: string, body: ImportChoices) {
    const input = { params: { ...params, importId } };
    setStage('waiting');
    await api.call('runImport', { ...input, body });
    for (let lost = 0; ;) {
      await new Promise<void>(resolve => setTimeout(resolve, POLL_MS));
      const state = await api.call('getImport', input).catch(error => {
        if (!(error instanceof Unreachable) || ++lost > LOST_REPLIES) {
          throw error;
        }
      });
      if (state?.status === 'running') {
        setStage(state.stage);
      } else if (state?.status === 'done' || state?.status === 'refused') {
        if (!body.dryRun) {
          await dispatch(syncNow());
        }
        return setOutcome(state);
      }
    }
  }

  const step = useMutation({
    mutationFn: (work: () => Promise<void>) => work(),
    // A preview of other choices than those now made must not be applied.
    onError: () => setOutcome(null),
    onSettled: () => setStage(null),
  });
  const run = (body: ImportChoices) =>
    file && step.mutate(() => follow(file.importId, body));
  function preview(changed: ImportChoices = {}) {
    if (!step.isPending) {
      const next = { ...choices, ...changed };
      setChoices(next);
      run({ ...next, dryRun: true });
    }
  }
  return {
    fileName: file?.name,
    choices,
    stage,
    outcome,
    isBusy: step.isPending,
    error: step.error,
    preview,
    apply: (force: boolean) => run({ ...choices, force }),
    pick: () =>
      step.mutate(async () => {
        const picked = await pickDocument('programme');
        if (picked) {
          setFile(null);
          setOutcome(null);
          setChoices({});
          setStage('sending');
          const { importId } = await api.upload(
            'uploadImport',
            { params },
            picked.source,
          );
          setFile({ name: picked.name, importId });
          await follow(importId, { dryRun: true });
        }
      }),
  };
}
