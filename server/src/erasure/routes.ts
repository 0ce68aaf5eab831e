import type { Feature } from '../http/feature';
import { deleteAccount } from './deleteAccount';

export const erasureFeature: Feature = ({ context, route }) => {
  route('deleteAccount', ({ userId }) => deleteAccount(context, userId));
};
