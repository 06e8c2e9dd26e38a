import { createTestContext } from '../../test/support/createTestContext';
import {
  addHen,
  buildHenInput,
  createTestPhoto,
} from '../../test/support/records';
import { createMemoryPhotoFiles } from '../../dev/standIns/memoryPhotoFiles';
import { findHen, saveHen } from './henService';
import {
  discardDraftPhoto,
  findPhotoUri,
  removeOrphanedPhotoFiles,
} from './photoService';

let context;
let photo;

const listFileUris = () => [...context.photoFiles.contents.keys()];
const toFileUri = ({ id }) => `${context.photoFiles.directory}${id}.jpg`;

beforeEach(async () => {
  context = await createTestContext();
  photo = await createTestPhoto(context);
});

test('a draft is resized to 1,600 px', async () => {
  const resize = jest.spyOn(context.imageResizer, 'resize');

  await createTestPhoto(context);

  expect(resize.mock.calls[0][1].maxEdge).toBe(1600);
});

test('a draft leaves no temporary file', () => {
  expect(listFileUris()).toEqual([toFileUri(photo)]);
});

test('discarding an unsaved draft removes its file', async () => {
  await discardDraftPhoto(context, photo.id);

  expect(listFileUris()).toEqual([]);
});

test('discarding a saved draft keeps its file', async () => {
  await addHen(context, { photo });

  await discardDraftPhoto(context, photo.id);

  expect(listFileUris()).toEqual([toFileUri(photo)]);
});

test('replacing a photo keeps only the new file', async () => {
  const id = await addHen(context, { photo });
  const replacement = await createTestPhoto(context);

  await saveHen(context, { id, input: buildHenInput(), photo: replacement });

  expect(listFileUris()).toEqual([toFileUri(replacement)]);
});

test('removing a photo removes its file', async () => {
  const id = await addHen(context, { photo });

  await saveHen(context, { id, input: buildHenInput(), photo: null });

  expect(listFileUris()).toEqual([]);
});

test('an edit without a photo change keeps the photo', async () => {
  const id = await addHen(context, { photo });

  await saveHen(context, { id, input: buildHenInput({ name: 'Goldie' }) });

  expect((await findHen(context, id)).photoId).toBe(photo.id);
});

test('a rejected save keeps the stored photo', async () => {
  const id = await addHen(context, { photo });

  await expect(
    saveHen(context, { id, input: buildHenInput({ name: '' }), photo: null }),
  ).rejects.toThrow();

  expect(listFileUris()).toEqual([toFileUri(photo)]);
});

test('orphan removal keeps only files that have a record', async () => {
  await addHen(context, { photo });
  await createTestPhoto(context);

  await removeOrphanedPhotoFiles(context);

  expect(listFileUris()).toEqual([toFileUri(photo)]);
});

test('a photo is found after the document directory changes', async () => {
  const id = await addHen(context, { photo });
  const photoFiles = createMemoryPhotoFiles('file:///moved/');
  photoFiles.contents.set(`file:///moved/${photo.id}.jpg`, 'cGhvdG8=');

  const { photoId } = await findHen(context, id);

  expect(await findPhotoUri({ ...context, photoFiles }, photoId)).toBe(
    `file:///moved/${photo.id}.jpg`,
  );
});
