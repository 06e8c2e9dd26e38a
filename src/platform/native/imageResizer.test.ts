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
  const [
    uri,
    width,
    height,
    format,
    quality,
    mode,
    onlyScaleDown,
    rotation,
    ,
    keepMeta,
  ] = createResizedImage.mock.lastCall;
  expect({
    uri,
    width,
    height,
    format,
    quality,
    mode,
    onlyScaleDown,
    rotation,
    keepMeta,
  }).toEqual({
    uri: 'file:///cache/large.heic',
    width: 1600,
    height: 1600,
    format: 'JPEG',
    quality: 80,
    mode: 'contain',
    onlyScaleDown: true,
    rotation: 0,
    keepMeta: false,
  });
});

test('returns the URI and dimensions of the resized file', async () => {
  expect(await resizePhoto()).toEqual({
    uri: 'file:///cache/small.jpg',
    width: 1200,
    height: 1600,
  });
});
