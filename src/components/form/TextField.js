import { useContext, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../base/AppText';
import ErrorLine from '../feedback/ErrorLine';
import SplitRow from '../layout/SplitRow';
import { FocusedFieldContext } from './FormScrollView';
import InputBox from './InputBox';

/**
 * A labelled input with its `error` below it. `hasCounter` shows the length
 * against `maxLength`. Other props, `ref` included, go to the TextInput.
 */
const TextField = ({
  label,
  isOptional,
  hint,
  hasCounter,
  error,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) => {
  const { t } = useTranslation();
  const setFocusedField = useContext(FocusedFieldContext);
  const fieldRef = useRef(null);
  const sideText = hasCounter
    ? `${inputProps.value.length} / ${inputProps.maxLength}`
    : hint;

  const handleFocus = event => {
    setFocusedField?.(fieldRef.current);
    onFocus?.(event);
  };

  const handleBlur = event => {
    setFocusedField?.(null);
    onBlur?.(event);
  };

  return (
    <View ref={fieldRef} style={[styles.field, style]}>
      <SplitRow>
        <AppText variant="label">
          {label}
          {isOptional && (
            <AppText variant="bodySecondary" color="textSecondary">
              {` ${t('field.optional')}`}
            </AppText>
          )}
        </AppText>
        {sideText && (
          <AppText variant="caption" color="textSecondary">
            {sideText}
          </AppText>
        )}
      </SplitRow>
      <InputBox
        aria-label={label}
        isInvalid={Boolean(error)}
        onFocus={handleFocus}
        onBlur={handleBlur}
        {...inputProps}
      />
      {error ? <ErrorLine message={error} /> : null}
    </View>
  );
};

export default TextField;

const styles = StyleSheet.create({
  field: { gap: 6 },
});
