import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BinThumbnail,
  Button,
  DividedCard,
  HintLine,
  LabeledValue,
  ScreenLayout,
  SectionHeading,
  SplitRow,
  TagRow,
  useAnnouncement,
} from '../../components';
import { spacing } from '../../theme';
import BinNotesField from '../common/BinNotesField';

/** Shows the type and both tags for checking, takes notes, and saves. */
const NotesStep = ({
  header,
  registration,
  binTypeName,
  notes,
  onChangeNotes,
  onSave,
}) => {
  const { t } = useTranslation('registerBin');
  useAnnouncement(t('notes.heading'));

  return (
    <ScreenLayout
      header={header}
      footer={
        <Button
          icon="checkmark"
          label={t('common:action.save')}
          onPress={onSave}
        />
      }
    >
      <SectionHeading title={t('notes.heading')} />
      <DividedCard>
        <View style={styles.typeRow}>
          <BinThumbnail />
          <SplitRow style={styles.typeDetails}>
            <LabeledValue
              variant="rowTitle"
              label={t('common:field.bin_type')}
              value={binTypeName}
            />
            <Button
              isCompact
              variant="soft"
              label={t('notes.change_type')}
              onPress={registration.changeType}
            />
          </SplitRow>
        </View>
        <TagRow letter="A" tagId={registration.tagA} state="read" />
        <TagRow letter="B" tagId={registration.tagB} state="read" />
      </DividedCard>
      <BinNotesField value={notes} onChangeText={onChangeNotes} />
      <HintLine icon="phone-portrait-outline" message={t('notes.hint')} />
    </ScreenLayout>
  );
};

export default NotesStep;

const styles = StyleSheet.create({
  typeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.cardPadding,
    paddingLeft: spacing.md,
  },
  typeDetails: { flex: 1 },
});
