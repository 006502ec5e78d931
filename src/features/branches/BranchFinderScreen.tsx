import { useState } from 'react';

import { Screen } from '@/components/ui';
import { useTranslator } from '@/i18n';

import { BranchSearchList } from './BranchSearchList';
import { BranchSheet } from './BranchSheet';
import type { Branch } from './types';

export function BranchFinderScreen() {
  const t = useTranslator();
  const [selectedBranch, setSelectedBranch] = useState<Branch | null>(null);
  return (
    <Screen title={t('branches.title')} holdsList>
      <BranchSearchList onSelect={setSelectedBranch} />
      {selectedBranch && (
        <BranchSheet branch={selectedBranch} onClose={() => setSelectedBranch(null)} />
      )}
    </Screen>
  );
}
