import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ChoiceChips, TextField } from '../../components';
import {
  DISPATCH_FIELDS,
  isDispatchValueTooLong,
  validateDispatchField,
} from '../../domain/dispatchDetails';
import limits from '../../domain/limits.json';
import { useRecentHaulierNames } from '../../hooks/batchHooks';
import { spacing } from '../../theme';
import { FIELD_LABEL_KEYS, getBlockerMessage } from '../common/dispatchText';

const MIN_COLUMN_WIDTH = 160;

// These have no maxLength: cutting an identifier short would silently change it.
const IDENTIFIER_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
};

/** The dispatch fields of a draft. Empty required fields are marked once `hasReviewed`. */
const DispatchForm = ({ batch, form, hasReviewed, requestedField }) => {
  const { t } = useTranslation('batchBuilder');
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const { data: recentHaulierNames = [] } = useRecentHaulierNames();
  const inputsRef = useRef({});
  const columnStyle = [
    styles.column,
    { flexBasis: MIN_COLUMN_WIDTH * fontScale },
  ];

  // A native input cannot take focus until its screen is back on the window. It
  // is blurred first, because React Native already counts it as focused.
  useEffect(() => {
    const input = inputsRef.current[requestedField];
    input?.focus();
    return navigation.addListener('transitionEnd', ({ data }) => {
      if (input && !data.closing) {
        input.blur();
        input.focus();
      }
    });
  }, [navigation, requestedField]);

  const findVisibleBlocker = field => {
    const value = form.values[field];
    if (
      field === form.editedField &&
      !hasReviewed &&
      !isDispatchValueTooLong(field, value)
    ) {
      return null;
    }
    const reason = validateDispatchField(field, value);
    if (reason) {
      return reason === 'required' && !hasReviewed ? null : { field, reason };
    }
    return batch.blockers.find(
      blocker =>
        blocker.field === field &&
        blocker.reason === 'duplicate_dispatch_number',
    );
  };

  const getFieldProps = field => {
    const blocker = findVisibleBlocker(field);
    const nextField = DISPATCH_FIELDS[DISPATCH_FIELDS.indexOf(field) + 1];
    return {
      ref: input => {
        inputsRef.current[field] = input;
      },
      label: t(FIELD_LABEL_KEYS[field]),
      value: form.values[field],
      error: blocker && getBlockerMessage(t, blocker),
      onFocus: () => form.startEditing(field),
      onChangeText: text => form.changeField(field, text),
      onBlur: form.finishEditing,
      ...(nextField && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => inputsRef.current[nextField].focus(),
      }),
    };
  };

  const handlePickHaulier = name => {
    form.changeField('haulierName', name);
    form.finishEditing();
  };

  return (
    <>
      <TextField
        {...getFieldProps('fruitDispatchNumber')}
        {...IDENTIFIER_PROPS}
      />
      <TextField
        {...getFieldProps('haulierName')}
        autoCapitalize="words"
        hint={recentHaulierNames.length > 0 && t('haulier_hint')}
        maxLength={limits.batch.haulierName.maxLength}
      />
      {recentHaulierNames.length > 0 && (
        <ChoiceChips
          isSoft
          label={t('recent_hauliers')}
          options={recentHaulierNames.map(name => ({
            value: name,
            label: name,
            icon: 'time-outline',
          }))}
          value={form.values.haulierName}
          onChange={handlePickHaulier}
        />
      )}
      <View style={styles.columns}>
        <TextField
          {...getFieldProps('vehicleReg')}
          {...IDENTIFIER_PROPS}
          style={columnStyle}
        />
        <TextField
          {...getFieldProps('driverName')}
          isOptional
          autoCapitalize="words"
          maxLength={limits.batch.driverName.maxLength}
          style={columnStyle}
        />
      </View>
      <TextField
        {...getFieldProps('notes')}
        isOptional
        hasCounter
        multiline
        maxLength={limits.batch.notes.maxLength}
        placeholder={t('notes_placeholder')}
      />
    </>
  );
};

export default DispatchForm;

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.buttonGap,
    rowGap: spacing.cardGap,
  },
  column: { flexGrow: 1, flexShrink: 1 },
});
