import { Platform } from 'react-native';

import { Button, Footnote, Notice, Sheet, showToast } from '@/components/ui';
import { useTranslator } from '@/i18n';
import { useServices } from '@/services';

import { formatBranchRegion, formatBranchTitle } from './branchLabels';
import { BranchMap } from './BranchMap';
import { buildDirectionsUrl } from './buildDirectionsUrl';
import type { Branch } from './types';

export function BranchSheet({ branch, onClose }: { branch: Branch; onClose: () => void }) {
  const t = useTranslator();
  const { links } = useServices();
  const kindLabel = t(`branches.kind.${branch.officeKind ?? 'bank'}`);
  const details = `${kindLabel} · ${branch.pin}\n${formatBranchRegion(branch)}`;

  async function openDirections(): Promise<void> {
    const url = buildDirectionsUrl(branch, Platform.OS === 'android' ? 'android' : 'ios');
    try {
      await links.openUrl(url);
    } catch {
      showToast(t('branches.directionsFailed'), { isError: true });
    }
  }

  return (
    <Sheet
      title={formatBranchTitle(branch)}
      subtitle={details}
      onClose={onClose}
      footer={
        <Button icon="directions" label={t('branches.directions')} onPress={openDirections} />
      }
    >
      <BranchMap branch={branch} />
      {branch.isApproximate && (
        <Notice
          icon="map-marker-radius-outline"
          title={t('branches.approximate.title')}
          message={t('branches.approximate.message')}
        />
      )}
      <Footnote>{t('branches.confirmBeforeVisit')}</Footnote>
    </Sheet>
  );
}
