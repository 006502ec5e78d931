import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/brand';
import { AppText, Button, ListGroup, ListRow, Screen, SegmentedControl } from '@/components/ui';
import { useCommit } from '@/features/persistence';
import { LANGUAGES, useLanguage, useTranslator } from '@/i18n';
import { changeSettings } from '@/stores';
import { SPACING } from '@/theme';

const POINTS = [
  { key: 'independent', icon: 'bank-off-outline', tone: 'primary' },
  { key: 'estimates', icon: 'calculator-variant-outline', tone: 'warning' },
  { key: 'private', icon: 'cellphone-lock', tone: 'success' },
] as const;

const LANGUAGE_CHOICES = LANGUAGES.map(({ code, nativeName, script }) => ({
  script,
  value: code,
  label: nativeName,
}));

export function DisclaimerScreen() {
  const t = useTranslator();
  const commit = useCommit();
  const language = useLanguage();
  return (
    <Screen>
      <View style={styles.content}>
        <View style={styles.introduction}>
          <BrandMark size={80} />
          <View>
            <AppText role="heading" variant="display">
              {t('common.appName')}
            </AppText>
            <AppText color="textSecondary">{t('shell.disclaimer.tagline')}</AppText>
          </View>
        </View>
        <ListGroup>
          {POINTS.map(({ key, icon, tone }) => (
            <ListRow
              key={key}
              icon={icon}
              tone={tone}
              title={t(`shell.disclaimer.${key}.title`)}
              subtitle={t(`shell.disclaimer.${key}.message`)}
            />
          ))}
        </ListGroup>
      </View>
      <SegmentedControl
        label={t('shell.disclaimer.language')}
        choices={LANGUAGE_CHOICES}
        value={language.code}
        onChange={(code) => commit(changeSettings({ language: code }))}
      />
      <Button
        label={t('shell.disclaimer.accept')}
        onPress={() => commit(changeSettings({ disclaimerAccepted: true }))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, paddingTop: SPACING.lg },
  introduction: { gap: SPACING.md, paddingHorizontal: SPACING.xs },
});
