import { launchImageLibrary } from 'react-native-image-picker';
import {
  files,
  resetFileSystem,
  TEMPORARY_DIRECTORY,
} from '../../../test/support/fakeReactNativeFs';
import { photoLibrary } from './photoLibrary';

jest.mock('react-native-fs', () =>
  require('../../../test/support/fakeReactNativeFs'),
);
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const PICKED_PATH = `${TEMPORARY_DIRECTORY}/rn_image_picker_lib_temp_1.jpg`;
const PICKED_RESPONSE = { assets: [{ uri: `file://${PICKED_PATH}` }] };

function pickPhoto(response) {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
  return photoLibrary.pickPhoto();
}

beforeEach(resetFileSystem);

test('opens the system picker for one photo, without includeExtra', async () => {
  await pickPhoto(PICKED_RESPONSE);
  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    selectionLimit: 1,
  });
});

test.each([
  [
    PICKED_RESPONSE,
    { status: 'picked', temporaryUri: `file://${PICKED_PATH}` },
  ],
  [{ didCancel: true }, { status: 'cancelled' }],
  [{ errorCode: 'permission' }, { status: 'denied' }],
])('maps the response %j to its result', async (response, expected) => {
  expect(await pickPhoto(response)).toEqual(expected);
});

test('rejects on an error that is not a denial', async () => {
  await expect(
    pickPhoto({ errorCode: 'others', errorMessage: 'Unsupported file type' }),
  ).rejects.toThrow('Unsupported file type');
});

test('removes only the unreported copy that Android leaves', async () => {
  const cameraPath = `${TEMPORARY_DIRECTORY}/VisionCamera_1.jpg`;
  files.set(PICKED_PATH, 'jpeg');
  files.set(cameraPath, 'jpeg');
  files.set(`${TEMPORARY_DIRECTORY}/rn_image_picker_lib_temp_2.jpg`, 'jpeg');
  await pickPhoto(PICKED_RESPONSE);
  expect([...files.keys()]).toEqual([PICKED_PATH, cameraPath]);
});
