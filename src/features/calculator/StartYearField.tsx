import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { PressableField } from '@/components/forms';
import { AppText, Chip, Sheet } from '@/components/ui';
import { addFys, getFyOfDate, getFyStartYear, SCHEME_START_DATE, type Fy } from '@/domain';
import { useToday } from '@/stores';
import { SPACING } from '@/theme';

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
          <View role="radiogroup" aria-label={label} style={styles.grid}>
            {fys.map((fy) => (
              <View key={fy} style={styles.cell}>
                <Chip
                  role="radio"
                  label={fy}
                  isSelected={fy === value}
                  onPress={() => {
                    onClose();
                    onChange(fy);
                  }}
                />
              </View>
            ))}
          </View>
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

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
  // Over a quarter of the row, so that at most three share it.
  cell: { flexGrow: 1, minWidth: '26%', paddingHorizontal: SPACING.xs },
});
