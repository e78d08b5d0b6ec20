import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { useDispatch } from 'react-redux';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { fetchExport, startExport } from '../../../state';

const POLL_INTERVAL_MS = 1000;
const STAGES = {
  pending: 'preparing',
  running: 'preparing',
  ready: 'ready',
  failed: 'failed',
};

/** Follows one export job. `action` starts it, or opens its file once the `stage` is 'ready'. */
export function useFamilyExport() {
  const dispatch = useDispatch();
  const [job, setJob] = useState(null);
  const stage = job ? STAGES[job.status] : 'idle';

  // Each result replaces `job`, which schedules the next poll.
  useEffect(() => {
    if (stage !== 'preparing') {
      return undefined;
    }
    const timer = setTimeout(
      () =>
        dispatch(fetchExport(job.id)).then(setJob, () =>
          setJob({ ...job, isUnreachable: true }),
        ),
      POLL_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, job, stage]);

  const action = useAsyncAction(async () => {
    if (stage === 'ready') {
      // A signed URL is short-lived, so each download asks for a new one.
      const { downloadUrl } = await dispatch(fetchExport(job.id));
      await Linking.openURL(downloadUrl);
    } else {
      setJob(await dispatch(startExport()));
    }
  });

  return { stage, job, action };
}
