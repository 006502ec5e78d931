import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import {
  AppText,
  Button,
  Card,
  Footnote,
  HeroCard,
  Icon,
  Screen,
  useIsLargeText,
} from '@/components/ui';
import { FORMS } from '@/data/forms';
import { HREFS, type GuideSectionId } from '@/features/navigation';
import { OfficialRateList } from '@/features/settings';
import { useDateFormatter, useTranslator } from '@/i18n';
import { createStylesHook, SPACING } from '@/theme';

import { buildGuideSection, type GuidePoint } from './buildGuideSection';
import { FormList, OfficialPageList } from './OfficialLinks';
import { isSectionId } from './sectionLayouts';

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

function SectionPage({ sectionId }: { sectionId: GuideSectionId }) {
  const t = useTranslator();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const section = buildGuideSection(t, useDateFormatter(), sectionId);
  const { actionId } = section;
  return (
    <Screen title={section.title}>
      <HeroCard>
        <View style={styles.answerLabel}>
          <Icon name={section.icon} size={20} color="onHeroSecondary" />
          <AppText variant="caption" color="onHeroSecondary">
            {t('guide.shortAnswer')}
          </AppText>
        </View>
        <AppText variant={isLargeText ? 'bodyStrong' : 'title'} color="onHero">
          {section.answer}
        </AppText>
      </HeroCard>
      <PointList points={section.points} />
      {actionId && (
        <Button
          variant="tonal"
          label={t(`guide.actions.${actionId}`)}
          onPress={() => router.navigate(HREFS[actionId])}
        />
      )}
      {sectionId === 'rateHistory' && <OfficialRateList />}
      <Footnote>{t('guide.source', { source: section.source })}</Footnote>
      <FormList forms={FORMS.filter(({ id }) => section.formIds?.includes(id))} />
      {section.pageIds && <OfficialPageList pageIds={section.pageIds} />}
    </Screen>
  );
}

export function GuideSectionScreen() {
  const { sectionId } = useLocalSearchParams<{ sectionId: string }>();
  return isSectionId(sectionId) ? (
    <SectionPage sectionId={sectionId} />
  ) : (
    <Redirect href={HREFS.guide} />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  answerLabel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  point: { gap: SPACING.xs / 2 },
  dividedPoint: { paddingTop: SPACING.md, borderTopWidth: 1, borderColor: colors.outlineVariant },
}));
