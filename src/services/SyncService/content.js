import { selectContentEtag } from '../../state';
import {
  recordContentFailure,
  setContent,
} from '../../state/slices/contentSlice';

const CONTENT_NAMES = ['catalog', 'guides'];

export async function loadCachedContent({ storage, store }) {
  const contents = await Promise.all(
    CONTENT_NAMES.map(name => storage.openContent(name).readContent()),
  );
  contents.forEach((content, index) => {
    if (content) {
      store.dispatch(setContent({ name: CONTENT_NAMES[index], ...content }));
    }
  });
}

async function fetchContent({ api, storage, store }, name, signal) {
  try {
    const content = await api.getContent(
      name,
      selectContentEtag(store.getState(), name),
      { signal },
    );
    if (content) {
      // The etag is withheld until the write succeeds, so that a retry fetches and writes again.
      store.dispatch(setContent({ name, lists: content.lists, etag: null }));
      await storage.openContent(name).writeContent(content);
      store.dispatch(setContent({ name, ...content }));
    }
  } catch (error) {
    store.dispatch(recordContentFailure(name));
    throw error;
  }
}

/** Revalidates the catalog and the guides by ETag. */
export async function refreshContent(services, signal) {
  const results = await Promise.allSettled(
    CONTENT_NAMES.map(name => fetchContent(services, name, signal)),
  );
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}
