import { exportFileName } from '@family/common/childExports';
import { format } from 'date-fns/format';
import { useEffect, useRef } from 'react';
import { discardDownloads, shareJsonDownload } from '../api/downloads';
import { logFailure } from '../api/logFailure';
import { t } from '../i18n';
import { useAction } from './useAction';

/** The action that exports a child's data. Leaving the screen stops it, and deletes the file. */
export function useChildExport(child) {
  const download = useRef(null);
  useEffect(
    () => () => {
      download.current?.abort();
      discardDownloads().catch(logFailure('discard an export'));
    },
    [],
  );

  return useAction(async () => {
    download.current = new AbortController();
    const { signal } = download.current;
    const fileName = exportFileName(child.displayName, format(Date.now(), 'yyyy-MM-dd'));
    try {
      await shareJsonDownload(`/members/${child.id}/export`, fileName, signal);
    } catch (cause) {
      if (signal.aborted) return;
      throw new Error(
        t(`childData.${cause.status === 429 ? 'exportedTooOften' : 'exportFailed'}`),
        { cause },
      );
    }
  });
}
