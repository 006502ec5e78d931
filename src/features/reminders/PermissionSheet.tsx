import { View } from 'react-native';

import { AppText, Button, ButtonRow, ListRow, Sheet } from '@/components/ui';
import type { Profile, Reminder } from '@/domain';
import { useTranslator } from '@/i18n';
import { createStylesHook, RADIUS } from '@/theme';

import { buildNotificationRequest } from './buildNotificationRequest';

interface PermissionSheetProps {
  reminder: Reminder;
  profile: Profile;
  onContinue: () => Promise<void>;
  onClose: () => void;
}

/** Previews the notification before the system's prompt, which iOS shows only once. */
export function PermissionSheet({ reminder, profile, onContinue, onClose }: PermissionSheetProps) {
  const t = useTranslator();
  const styles = useStyles();
  const { title, body } = buildNotificationRequest(t, reminder, profile);
  return (
    <Sheet
      title={t('reminders.permissionSheet.title')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="tonal" label={t('reminders.permissionSheet.notNow')} onPress={onClose} />
          <Button label={t('reminders.permissionSheet.continue')} onPress={onContinue} />
        </ButtonRow>
      }
    >
      <AppText color="textSecondary">{t('reminders.permissionSheet.message')}</AppText>
      <View style={styles.preview}>
        <ListRow icon="bell-outline" title={title} subtitle={body} />
      </View>
    </Sheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  preview: { borderRadius: RADIUS.card, backgroundColor: colors.field },
}));
