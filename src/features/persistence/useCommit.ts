import { useCallback } from 'react';

import { showToast } from '@/components/ui';
import { useDateFormatter, useTranslator } from '@/i18n';
import { useServices } from '@/services';
import { DataError, useStores, type DataUpdate } from '@/stores';

import { describeDataProblem } from './describeDataProblem';

interface CommitOptions {
  /** Shown in a toast, with a light haptic, once the change is stored. */
  successMessage?: string;
  /** Adds Undo to the toast. */
  undo?: DataUpdate;
}

/** Returns a function that awaits a store operation, shows why it failed, and tells if it worked. */
export function useWriteReporter() {
  const t = useTranslator();
  const dateFormatter = useDateFormatter();
  return useCallback(
    async (write: Promise<void>): Promise<boolean> => {
      try {
        await write;
        return true;
      } catch (error) {
        if (!(error instanceof DataError)) throw error;
        showToast(describeDataProblem(t, dateFormatter, error.problem), { isError: true });
        return false;
      }
    },
    [t, dateFormatter],
  );
}

/** Returns the function through which screens change data. It resolves to whether it was stored. */
export function useCommit() {
  const t = useTranslator();
  const { dataStore } = useStores();
  const { haptics } = useServices();
  const reportWrite = useWriteReporter();
  return useCallback(
    async (update: DataUpdate, { successMessage, undo }: CommitOptions = {}): Promise<boolean> => {
      const { commit } = dataStore.getState();
      const isStored = await reportWrite(commit(update));
      if (isStored && successMessage !== undefined) {
        const action = undo && {
          label: t('common.undo'),
          onPress: () => reportWrite(commit(undo)),
        };
        haptics.signalSuccess();
        showToast(successMessage, { action });
      }
      return isStored;
    },
    [t, dataStore, haptics, reportWrite],
  );
}
