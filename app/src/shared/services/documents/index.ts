import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import type { PickDocument } from './types';

// Systems disagree about the type of a CSV or a calendar, and the server judges by content anyway.
const TYPES = {
  image: [types.images],
  attachment: [types.images, types.pdf],
  programme: [types.allFiles],
};

export const pickDocument: PickDocument = async kind => {
  try {
    const [{ uri, name }] = await pick({ type: TYPES[kind] });
    return { name: name ?? kind, source: { uri } };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
};
