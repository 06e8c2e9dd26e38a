import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  Camera,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { camera } from './camera';

jest.mock('react-native-fs', () =>
  require('../../../test/support/fakeReactNativeFs'),
);
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: { QHD_4_3: { width: 1944, height: 2592 } },
  usePhotoOutput: jest.fn(),
  VisionCamera: { requestCameraPermission: jest.fn() },
}));

function renderViewfinder() {
  const photoOutput = {
    capturePhotoToFile: jest.fn(async () => ({ filePath: '/cache/hen.jpg' })),
  };
  jest.mocked(usePhotoOutput).mockReturnValue(photoOutput);
  const ref = createRef();
  const onUnavailable = jest.fn();
  render(<camera.Viewfinder ref={ref} onUnavailable={onUnavailable} />);
  return { photoOutput, ref, onUnavailable };
}

beforeEach(() => jest.resetAllMocks());

test('does not prompt when the permission is granted', async () => {
  VisionCamera.cameraPermissionStatus = 'authorized';
  expect(await camera.requestPermission()).toBe(true);
  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});

test.each([true, false])(
  'resolves to %s when the prompt does',
  async isGranted => {
    VisionCamera.cameraPermissionStatus = 'not-determined';
    jest
      .mocked(VisionCamera.requestCameraPermission)
      .mockResolvedValue(isGranted);
    expect(await camera.requestPermission()).toBe(isGranted);
  },
);

test('connects the photo output to the running back camera', () => {
  const { photoOutput } = renderViewfinder();
  expect(screen.UNSAFE_getByType(Camera).props).toMatchObject({
    device: 'back',
    isActive: true,
    outputs: [photoOutput],
  });
});

test('returns the captured path as a file URI', async () => {
  const { ref } = renderViewfinder();
  expect(await ref.current.capturePhoto()).toBe('file:///cache/hen.jpg');
});

test('captures without the shutter sound', async () => {
  const { ref, photoOutput } = renderViewfinder();
  await ref.current.capturePhoto();
  expect(photoOutput.capturePhotoToFile).toHaveBeenCalledWith(
    { enableShutterSound: false },
    {},
  );
});

test('reports a session error as unavailable', () => {
  const { onUnavailable } = renderViewfinder();
  fireEvent(
    screen.UNSAFE_getByType(Camera),
    'error',
    new Error('No CameraDevice exists at position "back"!'),
  );
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
