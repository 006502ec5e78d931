import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { PressableField } from '@/components/forms';
import { AppText, Sheet, Touchable, useIsLargeText } from '@/components/ui';
import { addFys, getFyOfDate, getFyStartYear, SCHEME_START_DATE, type Fy } from '@/domain';
import { useTranslator } from '@/i18n';
import { useToday } from '@/stores';
import { createStylesHook, RADIUS, SPACING, TOUCH_TARGET } from '@/theme';

const UPCOMING_FY_COUNT = 6;

interface StartYearProps {
  value: Fy;
  onChange: (fy: Fy) => void;
}

interface YearOptionProps {
  fy: Fy;
  isSelected: boolean;
  onPress: () => void;
}

/** Filled when selected, as in Material's year picker; a check mark would not fit the column. */
function YearOption({ fy, isSelected, onPress }: YearOptionProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.cell, isLargeText && styles.wideCell]}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        style={[styles.option, isSelected && styles.selectedOption]}
        onPress={onPress}
      >
        <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'} align="center">
          {fy}
        </AppText>
      </Touchable>
    </View>
  );
}

function StartYearSheet({ value, onChange, onClose }: StartYearProps & { onClose: () => void }) {
  const t = useTranslator();
  const styles = useStyles();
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
              <YearOption
                key={fy}
                fy={fy}
                isSelected={fy === value}
                onPress={() => {
                  onClose();
                  onChange(fy);
                }}
              />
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
  const t = useTranslator();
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

const useStyles = createStylesHook(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -SPACING.xs,
    marginTop: SPACING.xs,
  },
  cell: { width: '33.3%', padding: SPACING.xs },
  wideCell: { width: '50%' },
  option: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: colors.field,
  },
  selectedOption: { backgroundColor: colors.primary },
}));
