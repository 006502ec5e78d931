import { AppText, HeroCard } from '@/components/ui';
import { useTranslator } from '@/i18n';

import { HeroButton } from './HeroButton';

interface AmountPromptCardProps {
  endDateText: string;
  onPress: () => void;
}

export function AmountPromptCard({ endDateText, onPress }: AmountPromptCardProps) {
  const t = useTranslator();
  return (
    <HeroCard>
      <AppText role="heading" variant="title" color="onHero">
        {t('planner.amountPrompt.title')}
      </AppText>
      <AppText variant="bodySmall" color="onHeroSecondary">
        {t('planner.amountPrompt.message', { date: endDateText })}
      </AppText>
      <HeroButton label={t('planner.amountPrompt.action')} onPress={onPress} />
    </HeroCard>
  );
}
