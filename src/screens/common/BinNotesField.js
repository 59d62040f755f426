import { useTranslation } from 'react-i18next';
import { TextField } from '../../components';
import limits from '../../domain/limits.json';

/** The optional notes of a bin, with a character counter. */
const BinNotesField = ({ value, onChangeText }) => {
  const { t } = useTranslation();

  return (
    <TextField
      isOptional
      hasCounter
      multiline
      label={t('field.notes')}
      maxLength={limits.bin.notes.maxLength}
      value={value}
      onChangeText={onChangeText}
    />
  );
};

export default BinNotesField;
