import { HOUR } from '@congress/core/time/zone';
import type { Feature } from '../http/feature';
import { Refusal } from '../refusal';
import { interrupted } from './refusals';
import { refusedWith, runInChild } from './runInChild';
import {
  dropOldUploads,
  programmePath,
  progressSaver,
  readState,
  receiveProgramme,
} from './uploadedFiles';

export const importFeature: Feature = ({
  context,
  route,
  inBackground,
  every,
}) => {
  // One import at a time, so that their memory doesn't add up.
  let queue: Promise<unknown> = Promise.resolve();

  route('uploadImport', async ({ params, upload }) => ({
    importId: await receiveProgramme(context, params.congressId, upload),
  }));

  route('getImport', ({ params }) => readState(context, params));

  route('runImport', async ({ params, body }) => {
    if ((await readState(context, params)).status === 'running') {
      throw new Refusal(
        'import_running',
        'This file is being imported. Wait for that to end.',
      );
    }
    const onProgress = progressSaver(context, params);
    onProgress({ status: 'running', stage: 'waiting' });
    const earlier = queue;
    queue = inBackground('An import', async stopping => {
      let outcome = refusedWith(interrupted());
      try {
        await earlier;
        if (!stopping.aborted) {
          const order = {
            settings: context.settings,
            clockSkew: context.now() - Date.now(),
            path: programmePath(context, params),
            options: { ...body, congress: params.congressId },
          };
          outcome = await runInChild(order, { stopping, onProgress });
          await context.events.catchUp();
        }
      } finally {
        onProgress(outcome);
      }
    });
  });

  every(HOUR, 'Dropping old programme files', () => dropOldUploads(context));
};
