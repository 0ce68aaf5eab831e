import type { Feature } from '../http/feature';
import { found } from '../refusal';
import { sendUpload } from './uploads';

export const fileFeature: Feature = ({ context, route }) => {
  route('getFile', async ({ params, reply }) => {
    const file = await context.db
      .selectFrom('files')
      .selectAll()
      .where('id', '=', params.fileId)
      .where('congressId', '=', params.congressId)
      .executeTakeFirst();
    return sendUpload(context, reply, found(file, 'file'));
  });
};
