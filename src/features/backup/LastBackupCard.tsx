import { StyleSheet, View } from 'react-native';

import { AppText, HeroCard, Icon, useIsLargeText } from '@/components/ui';
import { useTranslator } from '@/i18n';
import { SPACING } from '@/theme';

import { useBackupStatus } from './useBackupStatus';

export function LastBackupCard() {
  const t = useTranslator();
  const { status, isBackupDue, dateText } = useBackupStatus();
  const isLargeText = useIsLargeText();
  const icon = isBackupDue ? 'alert-outline' : 'check-circle-outline';
  return (
    <HeroCard accessible>
      <View>
        {dateText && (
          <AppText variant="caption" color="onHeroSecondary">
            {t('backup.lastBackup')}
          </AppText>
        )}
        <AppText variant={isLargeText ? 'title' : 'tabTitle'} color="onHero">
          {dateText ?? t('backup.noBackup')}
        </AppText>
      </View>
      <View style={styles.status}>
        {!isLargeText && <Icon name={icon} size={20} color="onHeroSecondary" />}
        <AppText variant="bodySmall" color="onHeroSecondary" style={styles.statusText}>
          {t(`backup.status.${status}`)}
        </AppText>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  statusText: { flex: 1 },
});
