import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { PressableField } from '@/components/forms';
import { AppText, ChoiceChips, Sheet } from '@/components/ui';
import { addFys, getFyOfDate, getFyStartYear, SCHEME_START_DATE, type Fy } from '@/domain';
import { useToday } from '@/stores';

const UPCOMING_FY_COUNT = 6;

interface StartYearProps {
  value: Fy;
  onChange: (fy: Fy) => void;
}

function StartYearSheet({ value, onChange, onClose }: StartYearProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const currentFy = getFyOfDate(useToday());
  const pastFyCount = getFyStartYear(currentFy) - getFyStartYear(getFyOfDate(SCHEME_START_DATE));
  const groups = [
    {
      label: t('calculator.startYear.upcoming'),
      fys: Array.from({ length: UPCOMING_FY_COUNT }, (_, index) => addFys(currentFy, index)),
    },
    {
      label: t('calculator.startYear.past'),
      fys: Array.from({ length: pastFyCount }, (_, index) => addFys(currentFy, -1 - index)),
    },
  ];

  return (
    <Sheet
      title={t('calculator.startYear.label')}
      subtitle={t('calculator.startYear.explanation')}
      onClose={onClose}
    >
      {groups.map(({ label, fys }) => (
        <View key={label}>
          <AppText role="heading" variant="label" color="textSecondary">
            {label}
          </AppText>
          <ChoiceChips
            label={label}
            choices={fys.map((fy) => ({ value: fy, label: fy }))}
            value={value}
            onChange={(fy) => {
              onClose();
              onChange(fy);
            }}
          />
        </View>
      ))}
    </Sheet>
  );
}

export function StartYearField({
  style,
  ...props
}: StartYearProps & { style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PressableField
        label={t('calculator.startYear.label')}
        text={props.value}
        style={style}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <StartYearSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
