import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/brand';
import { AppText, Footnote, ListGroup, ListRow, Notice, Screen } from '@/components/ui';
import { OFFICIAL_RATES } from '@/data/rates';
import { useDateFormatter, useTranslator } from '@/i18n';
import { useServices } from '@/services';
import { useSetting } from '@/stores';
import { SPACING } from '@/theme';

const GROUPS = [
  {
    heading: 'about.staysHeading',
    tone: 'success',
    rows: [
      { key: 'about.stays.records', icon: 'cellphone-lock' },
      { key: 'about.stays.searches', icon: 'map-search-outline' },
    ],
  },
  {
    heading: 'about.leavesHeading',
    tone: 'warning',
    rows: [
      { key: 'about.leaves.map', icon: 'map-outline' },
      { key: 'about.leaves.pages', icon: 'web' },
      { key: 'about.leaves.files', icon: 'share-variant-outline' },
    ],
  },
  {
    heading: 'about.creditsHeading',
    tone: 'accent',
    rows: [
      { key: 'about.credits.postOffices', icon: 'email-outline' },
      { key: 'about.credits.banks', icon: 'bank-outline' },
      { key: 'about.credits.rates', icon: 'percent-outline' },
    ],
  },
  {
    heading: 'about.licencesHeading',
    tone: 'primary',
    rows: [
      { key: 'about.licences.fonts', icon: 'format-font' },
      { key: 'about.licences.apache', icon: 'shape-outline' },
      { key: 'about.licences.mit', icon: 'code-tags' },
    ],
  },
] as const;

export function AboutScreen() {
  const t = useTranslator();
  const { host } = useServices();
  const branchDataVersion = useSetting('branchDataVersion');
  const confirmedDate = useDateFormatter().formatDate(OFFICIAL_RATES.confirmedThrough);
  return (
    <Screen title={t('about.title')}>
      <View style={styles.identity}>
        <BrandMark size={72} />
        <AppText variant="tabTitle">{t('common.appName')}</AppText>
        <AppText color="textSecondary" align="center">
          {t('about.tagline')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('about.version', { version: host.version })}
        </AppText>
      </View>
      <Notice
        tone="primary"
        icon="bank-off-outline"
        title={t('about.notOfficial')}
        message={t('common.notAffiliated')}
      />
      {GROUPS.map(({ heading, tone, rows }) => (
        <ListGroup key={heading} title={t(heading)}>
          {rows.map(({ key, icon }) => (
            <ListRow
              key={key}
              accessible
              icon={icon}
              tone={tone}
              title={t(`${key}.title`)}
              subtitle={t(`${key}.text`, { date: confirmedDate })}
            />
          ))}
        </ListGroup>
      ))}
      <Footnote>{t('about.translationNote')}</Footnote>
      <Footnote>{t('about.branchDataVersion', { version: branchDataVersion })}</Footnote>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.sm },
});
