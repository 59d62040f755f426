import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppPressable,
  AppText,
  Button,
  ButtonRow,
  Card,
  LabeledValue,
  SplitRow,
  StatusChip,
  useDialog,
} from '../../components';
import { DISPATCH_FIELDS } from '../../domain/dispatchDetails';
import { isCreation, isStopped, isSubmit } from '../../domain/operations';
import { useSyncActions } from '../../hooks/syncHooks';
import { spacing } from '../../theme';
import { FIELD_LABEL_KEYS } from '../common/dispatchText';
import { getRefusalMessage } from '../common/refusalText';
import { getMainOperation, getOperationTitle } from './operationText';

// Refused edits are no longer applied, so this is the one place that still shows their text.
const RefusedValues = ({ operations }) => {
  const { t } = useTranslation();
  const edits = operations.filter(operation => !isSubmit(operation));
  const values = Object.assign({}, ...edits.map(({ payload }) => payload));

  return DISPATCH_FIELDS.filter(field => values[field]).map(field => (
    <LabeledValue
      key={field}
      variant="bodySecondary"
      label={t(FIELD_LABEL_KEYS[field])}
      value={values[field]}
    />
  ));
};

/** A bin or batch with stopped operations: the reason, and what can be done about it. */
const RefusedEntryCard = ({ entry }) => {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { confirmAction } = useDialog();
  const { discardRefusedChanges, retryRefusedChanges } = useSyncActions();
  const stoppedOperations = entry.operations.filter(isStopped);
  // Nothing else on a record can succeed before its creation does.
  const operation =
    stoppedOperations.find(isCreation) ?? getMainOperation(stoppedOperations);

  const handleOpen = () =>
    entry.entity === 'bin'
      ? navigation.navigate('BinDetail', { binId: entry.id })
      : navigation.navigate('Batch', { batchId: entry.id });

  const handleRetry = () => retryRefusedChanges({ entityId: entry.id });

  const handleDiscard = async () => {
    const isConfirmed = await confirmAction({
      icon: 'trash-outline',
      tone: 'danger',
      title: t('discard.title'),
      message: t(
        isCreation(operation) ? 'discard.creation_message' : 'discard.message',
      ),
      confirmLabel: t('common:action.discard'),
    });
    if (isConfirmed) {
      await discardRefusedChanges({ entityId: entry.id });
    }
  };

  return (
    <Card hasError style={styles.card}>
      <AppPressable style={styles.summary} onPress={handleOpen}>
        <SplitRow>
          <AppText variant="rowTitle">
            {getOperationTitle(t, entry, operation)}
          </AppText>
          <StatusChip icon="alert-circle" tone="danger" label={t('refused')} />
        </SplitRow>
        <AppText variant="bodySecondary">
          {getRefusalMessage(t, operation)}
        </AppText>
      </AppPressable>
      <RefusedValues operations={stoppedOperations} />
      {operation.refusal.reason === 'duplicate_tag' && (
        <Button
          isCompact
          variant="soft"
          label={t('registerBin:duplicate.view_bin')}
          onPress={handleOpen}
        />
      )}
      <ButtonRow isEven>
        <Button
          isCompact
          variant="danger"
          icon="trash-outline"
          label={t('common:action.discard')}
          onPress={handleDiscard}
        />
        {isSubmit(operation) ? (
          <Button
            isCompact
            variant="outline"
            icon="create-outline"
            label={t('batchBuilder:review')}
            onPress={handleOpen}
          />
        ) : (
          <Button
            isCompact
            variant="outline"
            icon="refresh"
            label={t('retry')}
            onPress={handleRetry}
          />
        )}
      </ButtonRow>
    </Card>
  );
};

export default RefusedEntryCard;

const styles = StyleSheet.create({
  card: { marginBottom: spacing.cardGap },
  summary: { gap: spacing.sm },
});
