import { NativeModules } from 'react-native';

const createResizedImage = jest.fn(async () => ({
  path: '/cache/small.jpg',
  uri: 'file:///cache/small.jpg',
  name: 'small.jpg',
  size: 250000,
  width: 1200,
  height: 1600,
}));
// The library reads its native module at import.
NativeModules.ImageResizer = { createResizedImage };
const { imageResizer } = require('./imageResizer');

function resizePhoto() {
  return imageResizer.resize('file:///cache/large.heic', {
    maxEdge: 1600,
    quality: 80,
  });
}

test('requests a JPEG within maxEdge that is not enlarged and has no metadata', async () => {
  await resizePhoto();
  expect(createResizedImage).toHaveBeenLastCalledWith(
    'file:///cache/large.heic',
    1600, // width
    1600, // height
    'JPEG',
    80, // quality
    'contain',
    true, // onlyScaleDown
    0, // rotation
    null, // outputPath
    false, // keepMeta
  );
});

test('returns the URI and dimensions of the resized file', async () => {
  expect(await resizePhoto()).toEqual({
    uri: 'file:///cache/small.jpg',
    width: 1200,
    height: 1600,
  });
});
