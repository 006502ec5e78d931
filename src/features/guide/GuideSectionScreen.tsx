import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  Button,
  Card,
  Footnote,
  HeroCard,
  Icon,
  ListGroup,
  ListRow,
  Screen,
} from '@/components/ui';
import { FORMS } from '@/data/forms';
import { OFFICIAL_RATES } from '@/data/rates';
import { HREFS } from '@/features/navigation';
import { useDateFormatter } from '@/i18n';
import { createStylesHook, SPACING } from '@/theme';

import { FormList, OfficialPageList } from './OfficialLinks';
import { useGuideSections, type GuidePoint } from './useGuideSections';

function PointList({ points }: { points: readonly GuidePoint[] }) {
  const styles = useStyles();
  return (
    <Card>
      {points.map(({ title, text }, index) => (
        <View key={title} style={[styles.point, index > 0 && styles.dividedPoint]}>
          <AppText role="heading" variant="bodyStrong">
            {title}
          </AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {text}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

function OfficialRateList() {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  return (
    <>
      <Button
        variant="tonal"
        label={t('guide.editRates')}
        onPress={() => router.navigate(HREFS.rates)}
      />
      <ListGroup>
        {[...OFFICIAL_RATES.rates].reverse().map(({ effectiveFrom, ratePercent }) => (
          <ListRow
            key={effectiveFrom}
            title={t('guide.rateFrom', { date: formatDate(effectiveFrom) })}
            value={`${ratePercent}%`}
            valueColor="warning"
          />
        ))}
      </ListGroup>
    </>
  );
}

export function GuideSectionScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sectionId } = useLocalSearchParams<{ sectionId: string }>();
  const section = useGuideSections().find(({ id }) => id === sectionId);
  if (!section) return <Redirect href={HREFS.guide} />;

  return (
    <Screen title={section.title}>
      <HeroCard>
        <View style={styles.answerLabel}>
          <Icon name={section.icon} size={20} color="heroInterest" />
          <AppText variant="caption" color="onHeroSecondary">
            {t('guide.shortAnswer')}
          </AppText>
        </View>
        <AppText variant="title" color="onHero">
          {section.answer}
        </AppText>
      </HeroCard>
      <PointList points={section.points} />
      {section.id === 'rateHistory' && <OfficialRateList />}
      <Footnote>{t('guide.source', { source: section.source })}</Footnote>
      {section.linksToBranches && (
        <Button
          variant="tonal"
          icon="map-marker-outline"
          label={t('guide.findBranch')}
          onPress={() => router.navigate(HREFS.branches)}
        />
      )}
      <FormList forms={FORMS.filter(({ id }) => section.formIds?.includes(id))} />
      {section.pageIds && <OfficialPageList pageIds={section.pageIds} />}
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  answerLabel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  point: { gap: 2 },
  dividedPoint: { paddingTop: SPACING.md, borderTopWidth: 1, borderColor: colors.outlineVariant },
}));
