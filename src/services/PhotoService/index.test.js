import {
  attachPhoto,
  createObservation,
  deleteObservation,
  discardNotSavedItem,
  importPhoto,
  loadPhotoUri,
  removePhoto,
  retryPhotoUpload,
  saveDraft,
  selectNotSavedItems,
  selectObservationById,
  selectPhotoUploadProgress,
} from '../../state';
import { createTestRuntime } from '../../testing/createTestRuntime';
import { CHILD_ID, buildObservation } from '../../testing/records';

const UPLOAD_ROUTE = 'POST /observations/:id/photo';
const UPLOADED_NOTE = buildObservation({
  id: 'note',
  photoRef: 'first',
  photoState: 'uploaded',
});

const advanceOneMinute = () => jest.advanceTimersByTimeAsync(60 * 1000);
const getPhotoState = runtime =>
  runtime.select(selectObservationById, 'note').photoState;
const listFileNames = runtime =>
  Array.from(runtime.services.photoFiles.files.keys());
const stallUploads = server =>
  server.respond(UPLOAD_ROUTE, () => new Promise(() => {}));

async function saveNoteWithPhoto({ dispatch }) {
  const photoFileName = await dispatch(importPhoto('file:///picked.jpg'));
  await dispatch(
    createObservation({
      id: 'note',
      childId: CHILD_ID,
      note: 'With a photo',
      photoFileName,
    }),
  );
  await advanceOneMinute();
  return photoFileName;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('uploading', () => {
  it('stays pending while offline', async () => {
    const runtime = await createTestRuntime();
    runtime.setConnected(false);
    await saveNoteWithPhoto(runtime);
    expect(getPhotoState(runtime)).toBe('pending');
  });

  it('completes after a restart while offline', async () => {
    const runtime = await createTestRuntime();
    runtime.setConnected(false);
    await saveNoteWithPhoto(runtime);
    await runtime.restart();
    runtime.setConnected(true);
    await advanceOneMinute();
    expect(getPhotoState(runtime)).toBe('uploaded');
  });

  it('does not wait for the end of a long pull', async () => {
    const runtime = await createTestRuntime();
    runtime.server.respond('GET /sync', async ({ query }) => {
      await new Promise(resolve => setTimeout(resolve, 10000));
      return { changes: [], cursor: query.cursor, hasMore: true };
    });
    await saveNoteWithPhoto(runtime);
    expect(getPhotoState(runtime)).toBe('uploaded');
  });

  it('reports progress', async () => {
    const runtime = await createTestRuntime();
    stallUploads(runtime.server);
    await saveNoteWithPhoto(runtime);
    runtime.server
      .listRequests(UPLOAD_ROUTE)[0]
      .onUploadProgress({ progress: 0.4 });
    expect(runtime.select(selectPhotoUploadProgress, 'note')).toBe(0.4);
  });

  it('does not block later notes', async () => {
    const runtime = await createTestRuntime();
    stallUploads(runtime.server);
    await saveNoteWithPhoto(runtime);
    await runtime.dispatch(
      createObservation({ childId: CHILD_ID, note: 'Later' }),
    );
    await advanceOneMinute();
    expect(runtime.server.listRecords('observation')).toHaveLength(2);
  });

  it('fails after three attempts while connected', async () => {
    const runtime = await createTestRuntime();
    runtime.server.reject(UPLOAD_ROUTE, 503, 'service_unavailable');
    await saveNoteWithPhoto(runtime);
    expect([
      getPhotoState(runtime),
      runtime.server.listRequests(UPLOAD_ROUTE).length,
    ]).toEqual(['failed', 3]);
  });

  it('does not count attempts that a lost connection interrupts', async () => {
    const runtime = await createTestRuntime();
    runtime.server.respond(UPLOAD_ROUTE, () => {
      runtime.setConnected(false);
      throw new Error('Connection lost');
    });
    await saveNoteWithPhoto(runtime);
    for (let attempt = 0; attempt < 3; attempt += 1) {
      runtime.setConnected(true);
      await advanceOneMinute();
    }
    expect([
      getPhotoState(runtime),
      runtime.server.listRequests(UPLOAD_ROUTE).length,
    ]).toEqual(['pending', 4]);
  });

  it('completes on Retry after failing', async () => {
    const runtime = await createTestRuntime();
    const restoreRoute = runtime.server.reject(
      UPLOAD_ROUTE,
      503,
      'service_unavailable',
    );
    await saveNoteWithPhoto(runtime);
    restoreRoute();
    await runtime.dispatch(retryPhotoUpload('note'));
    await advanceOneMinute();
    expect(getPhotoState(runtime)).toBe('uploaded');
  });

  it('abandons an upload in progress when the photo is replaced', async () => {
    const runtime = await createTestRuntime();
    const restoreRoute = stallUploads(runtime.server);
    await saveNoteWithPhoto(runtime);
    restoreRoute();
    await runtime.dispatch(
      attachPhoto(
        'note',
        await runtime.dispatch(importPhoto('file:///second.jpg')),
      ),
    );
    await advanceOneMinute();
    expect(getPhotoState(runtime)).toBe('uploaded');
  });

  it('moves the uploaded file to the cache', async () => {
    const runtime = await createTestRuntime();
    await saveNoteWithPhoto(runtime);
    expect(listFileNames(runtime)).toEqual([
      expect.stringMatching(/^cached-full-/),
    ]);
  });
});

describe('a refusal', () => {
  it.each(['POST /observations', UPLOAD_ROUTE])(
    'of %s keeps the photo under "Not saved"',
    async route => {
      const runtime = await createTestRuntime();
      runtime.server.reject(route, 403, 'child_read_only');
      const photoFileName = await saveNoteWithPhoto(runtime);
      expect(runtime.select(selectNotSavedItems)).toMatchObject([
        { photoFileName },
      ]);
    },
  );

  it('that is discarded leaves the note without a photo for every member', async () => {
    const runtime = await createTestRuntime();
    runtime.server.reject(UPLOAD_ROUTE, 422, 'invalid_photo');
    await saveNoteWithPhoto(runtime);
    await runtime.dispatch(
      discardNotSavedItem(runtime.select(selectNotSavedItems)[0].id),
    );
    await advanceOneMinute();
    expect(runtime.server.listRecords('observation')).toMatchObject([
      { photoState: 'none' },
    ]);
  });
});

describe('pending files', () => {
  it.each([
    ['note is deleted', deleteObservation],
    ['photo is removed', removePhoto],
  ])('are deleted when the %s', async (_description, createThunk) => {
    const runtime = await createTestRuntime();
    runtime.setConnected(false);
    await saveNoteWithPhoto(runtime);
    await runtime.dispatch(createThunk('note'));
    expect(listFileNames(runtime)).toEqual([]);
  });

  it('are deleted at launch unless a draft refers to them', async () => {
    const runtime = await createTestRuntime();
    await runtime.dispatch(importPhoto('file:///abandoned.jpg'));
    const photoFileName = await runtime.dispatch(
      importPhoto('file:///draft.jpg'),
    );
    await runtime.dispatch(saveDraft('new', { photoFileName }));
    await runtime.restart();
    expect(listFileNames(runtime)).toEqual([photoFileName]);
  });
});

describe('the cache', () => {
  const createRuntimeWithPhoto = () =>
    createTestRuntime({ records: { observation: [UPLOADED_NOTE] } });

  it.each(['thumbnail', 'full'])(
    'serves a seen thumbnail offline for the size %s',
    async size => {
      const { dispatch, setConnected } = await createRuntimeWithPhoto();
      const uri = await dispatch(loadPhotoUri(UPLOADED_NOTE, 'thumbnail'));
      setConnected(false);
      expect(await dispatch(loadPhotoUri(UPLOADED_NOTE, size))).toMatch(uri);
    },
  );

  it('rejects an unseen photo offline', async () => {
    const { dispatch, setConnected } = await createRuntimeWithPhoto();
    setConnected(false);
    await expect(
      dispatch(loadPhotoUri(UPLOADED_NOTE, 'full')),
    ).rejects.toMatchObject({ code: 'network_error' });
  });

  it('shares one download between concurrent callers', async () => {
    const { dispatch, server } = await createRuntimeWithPhoto();
    await Promise.all([
      dispatch(loadPhotoUri(UPLOADED_NOTE, 'full')),
      dispatch(loadPhotoUri(UPLOADED_NOTE, 'full')),
    ]);
    expect(server.listRequests('GET /observations/note/photo')).toHaveLength(1);
  });

  it('deletes the photo of a note that another member deleted', async () => {
    const runtime = await createRuntimeWithPhoto();
    await runtime.dispatch(loadPhotoUri(UPLOADED_NOTE, 'full'));
    runtime.server.deleteRecord('observation', 'note');
    await advanceOneMinute();
    expect(listFileNames(runtime)).toEqual([]);
  });
});
