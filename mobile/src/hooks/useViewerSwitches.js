import { Mutex } from 'async-mutex';
import { useState } from 'react';
import { saveViewer } from '../api/sharing';
import { useFeedback } from '../context/FeedbackContext';
import { t } from '../i18n';

/**
 * Saves a member's visibility switches in the order in which they are tapped. A tap shows at once,
 * and is undone with a message if it cannot be saved.
 */
export function useViewerSwitches(memberId, visibility) {
  const { toast } = useFeedback();
  const [saving] = useState(() => new Mutex());
  const [unsaved, setUnsaved] = useState([]);

  async function change(viewerId, switches) {
    const tap = { viewerId, switches };
    setUnsaved((taps) => [...taps, tap]);
    try {
      await saving.runExclusive(() => saveViewer(memberId, viewerId, switches));
      visibility.setData(
        (data) => data && { ...data, viewers: data.viewers.map((viewer) => afterTap(viewer, tap)) },
      );
    } catch (error) {
      toast({ title: t('visibility.notSaved', { reason: error.message }), tone: 'danger' });
    }
    setUnsaved((taps) => taps.filter((other) => other !== tap));
  }

  return { change, switchesOf: (viewer) => unsaved.reduce(afterTap, viewer) };
}

function afterTap(viewer, { viewerId, switches }) {
  return viewer.memberId === viewerId ? { ...viewer, ...switches } : viewer;
}
