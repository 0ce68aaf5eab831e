import { saveUpload } from '../files/uploads';
import type { Feature } from '../http/feature';
import { registerDevice } from './devices';
import { replacePhoto } from './photo';
import { readProfile, updateProfile } from './users';

export const accountFeature: Feature = ({ context, route }) => {
  route('getProfile', ({ userId }) => readProfile(context, userId));
  route('updateProfile', async ({ userId, body }) => {
    await context.write(transaction =>
      updateProfile(transaction, userId, body),
    );
    return readProfile(context, userId);
  });
  route('setPhoto', async ({ userId, upload }) => {
    const file = await saveUpload(context, upload, {
      congressId: null,
      accept: 'image',
    });
    await replacePhoto(context, userId, file.id);
    return readProfile(context, userId);
  });
  route('removePhoto', async ({ userId }) => {
    await replacePhoto(context, userId, null);
    return readProfile(context, userId);
  });
  route('registerDevice', ({ userId, body }) =>
    context.write(transaction =>
      registerDevice(transaction, { ...body, userId }),
    ),
  );
};
