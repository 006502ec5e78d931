import { memo } from 'react';

import { AppText, CardSegment, ListRow, useIsLargeText } from '@/components/ui';
import { useTranslator } from '@/i18n';

import { formatBranchRegion, formatBranchTitle } from './branchLabels';
import type { Branch } from './types';

const BADGES = {
  post_office: { icon: 'email-outline', tone: 'accent' },
  bank: { icon: 'bank-outline', tone: 'primary' },
} as const;

interface BranchRowProps {
  branch: Branch;
  isFirst: boolean;
  isLast: boolean;
  onSelect: (branch: Branch) => void;
}

export const BranchRow = memo(function BranchRow(props: BranchRowProps) {
  const { branch, isFirst, isLast, onSelect } = props;
  const t = useTranslator();
  // At large sizes a long place name needs the chevron's width, or it breaks mid-word.
  const trailing = useIsLargeText() ? null : undefined;
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        {...BADGES[branch.type]}
        title={formatBranchTitle(branch)}
        subtitle={`${t(`branches.type.${branch.type}`)} · ${branch.pin}`}
        trailing={trailing}
        onPress={() => onSelect(branch)}
      >
        <AppText variant="caption" color="textSecondary">
          {formatBranchRegion(branch)}
        </AppText>
      </ListRow>
    </CardSegment>
  );
});
