import { StyleSheet, View } from 'react-native';

import {
  ListGroup,
  ListRow,
  SegmentedControl,
  type Choice,
  type ChoiceProps,
  type IconName,
} from '@/components/ui';
import { THEME_SETTINGS } from '@/domain';
import { useCommit } from '@/features/persistence';
import { LANGUAGES, useTranslator } from '@/i18n';
import { changeSettings, useSetting } from '@/stores';
import { SPACING } from '@/theme';

function ChoiceRow<Value>(props: ChoiceProps<Value> & { icon: IconName }) {
  const { icon, ...controlProps } = props;
  return (
    <>
      <ListRow icon={icon} tone="accent" title={props.label} />
      <View style={styles.control}>
        <SegmentedControl {...controlProps} />
      </View>
    </>
  );
}

export function AppearanceGroup() {
  const t = useTranslator();
  const commit = useCommit();
  const theme = useSetting('theme');
  const languageCode = useSetting('language');
  const chosenLanguage = LANGUAGES.find(({ code }) => code === languageCode);
  const languageChoices: Choice<string | undefined>[] = [
    { value: undefined, label: t('settings.language.system') },
    ...LANGUAGES.map(({ code, nativeName, script }) => ({
      value: code,
      label: nativeName,
      script,
    })),
  ];
  return (
    <ListGroup title={t('settings.appearanceHeading')}>
      <ChoiceRow
        icon="palette-outline"
        label={t('settings.theme.title')}
        choices={THEME_SETTINGS.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        value={theme}
        onChange={(value) => commit(changeSettings({ theme: value }))}
      />
      <ChoiceRow
        icon="translate"
        label={t('settings.language.title')}
        choices={languageChoices}
        value={chosenLanguage?.code}
        onChange={(language) => commit(changeSettings({ language }))}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
