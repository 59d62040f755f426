import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getMaxFontScale, useThemedStyles } from '../../theme';
import IconButton from '../buttons/IconButton';
import InputBox from './InputBox';

// A placeholder cannot wrap, so a larger one would be cut off.
const MAX_PLACEHOLDER_FONT_SCALE = 1.1;

/** A search input with a clear button. `label` is also its placeholder. */
const SearchField = ({ label, value, onChangeText, ...inputProps }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="search"
      value={value}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxFontSizeMultiplier={
        value === ''
          ? MAX_PLACEHOLDER_FONT_SCALE
          : getMaxFontScale('bodyStrong')
      }
      accessory={
        value !== '' && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('action.clear_search')}
            onPress={() => onChangeText('')}
          />
        )
      }
      style={styles.box}
      onChangeText={onChangeText}
      {...inputProps}
    />
  );
};

export default SearchField;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    box: { borderColor: colors.border },
  });
