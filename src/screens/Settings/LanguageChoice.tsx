import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { ChipFace, optionsFrom, Picker, space } from '../../design-system';
import { LANGUAGES } from '../../domain/languages';
import { LANGUAGE_NAMES } from '../../i18n/language';
import { chooseLanguage, useSettings } from '../../store/settings';

/** It sits in the header, where someone who cannot read the page still finds it. */
export function LanguageChoice() {
  const choice = useSettings(settings => settings.language);
  return (
    <View style={styles.inHeader}>
      <Picker
        label={t`Language`}
        blank={t`Same as the device`}
        options={optionsFrom(LANGUAGES, language => LANGUAGE_NAMES[language])}
        value={choice}
        onChange={chooseLanguage}
      >
        <ChipFace
          icon="language"
          label={choice ? LANGUAGE_NAMES[choice] : t`Language`}
        />
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({ inHeader: { marginRight: space.sm } });
