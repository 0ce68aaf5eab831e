import type { Feature } from '../http/feature';
import { readProfile, updateProfile } from './users';

export const accountFeature: Feature = ({ context, route }) => {
  route('getProfile', ({ userId }) => readProfile(context, userId));
  route('updateProfile', async ({ userId, body }) => {
    await context.write(transaction =>
      updateProfile(transaction, userId, body),
    );
    return readProfile(context, userId);
  });
};
