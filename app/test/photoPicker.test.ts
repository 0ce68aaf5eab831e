import { NativeModules } from 'react-native';

// The real library, over a stand-in for its native module.
const launchImageLibrary = jest.fn();
NativeModules.ImagePicker = { launchImageLibrary };
const { pickPhoto } = require('../src/shared/services/photoPicker');

function pickAnswering(response: object) {
  launchImageLibrary.mockImplementation((_options, answer) => answer(response));
  return pickPhoto();
}

test('one photo is picked, shrunk and encoded anew', async () => {
  const uri = 'file:///tmp/photo.jpg';
  expect(await pickAnswering({ assets: [{ uri, type: 'image/jpg' }] })).toEqual(
    { uri },
  );
  const [options] = launchImageLibrary.mock.calls[0];
  expect(options).toMatchObject({
    mediaType: 'photo',
    selectionLimit: 1,
    maxWidth: 640,
    maxHeight: 640,
  });
  // At full quality a small photo would go as it is, with the place where it was taken.
  expect(options.quality).toBeLessThan(1);
});

test('a cancelled pick gives no photo, and a failed one throws', async () => {
  expect(await pickAnswering({ didCancel: true })).toBeNull();
  await expect(pickAnswering({ errorCode: 'permission' })).rejects.toThrow(
    'permission',
  );
});
