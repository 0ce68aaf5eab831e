import { useState } from 'react';
import type {
  ImportChoices,
  ImportState,
} from '@congress/core/contract/imports';
import { api } from '../../../shared/redux/appStore';
import { pickDocument } from '../../../shared/services/documents';
import { useConsole, useChange } from './useConsole';

const POLL_MS = 300;

/** Uploads a file, then previews or applies it with the choices made so far. */
export function useImport() {
  const { params } = useConsole();
  const [file, setFile] = useState<{ name: string; importId: string } | null>(
    null,
  );
  const [choices, setChoices] = useState<ImportChoices>({});
  const [state, setState] = useState<ImportState | null>(null);

  async function follow(importId: string, body: ImportChoices) {
    const input = { params: { ...params, importId } };
    await api.call('runImport', { ...input, body });
    let latest;
    do {
      await new Promise<void>(resolve => setTimeout(resolve, POLL_MS));
      latest = await api.call('getImport', input);
      setState(latest);
    } while (latest.status === 'running');
  }

  const step = useChange((work: () => Promise<void>) => work());
  const run = (body: ImportChoices) =>
    file && step.mutate(() => follow(file.importId, body));
  function preview(changed: ImportChoices = {}) {
    const next = { ...choices, ...changed };
    setChoices(next);
    run({ ...next, dryRun: true });
  }
  return {
    fileName: file?.name,
    choices,
    state,
    isBusy: step.isPending,
    error: step.error,
    preview,
    apply: (force: boolean) => run({ ...choices, force }),
    pick: () =>
      step.mutate(async () => {
        const picked = await pickDocument('programme');
        if (picked) {
          setFile(null);
          setState(null);
          setChoices({});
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
