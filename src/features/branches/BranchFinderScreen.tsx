import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';

import { BranchSearchList } from './BranchSearchList';
import { BranchSheet } from './BranchSheet';
import type { Branch } from './types';

export function BranchFinderScreen() {
  const { t } = useTranslation();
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
