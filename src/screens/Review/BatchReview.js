import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  ButtonRow,
  ErrorLine,
  HintLine,
  ScreenHeader,
  ScreenLayout,
} from '../../components';
import { getSubmission, isSameSubmission } from '../../domain/submission';
import { useBatchActions } from '../../hooks/batchHooks';
import { usePermission, useSession } from '../../hooks/sessionHooks';
import { getBlockerMessage } from '../common/dispatchText';
import DocketCard from '../common/DocketCard';
import { joinDetails } from '../common/joinDetails';
import BlockerList from './BlockerList';

/** The read-only summary of a draft, and its confirmation. */
const BatchReview = ({ batch }) => {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const { farm } = useSession();
  const canSubmitBatch = usePermission('submitBatch');
  const { submitBatch } = useBatchActions();
  const [reviewedSubmission, setReviewedSubmission] = useState(() =>
    getSubmission(batch),
  );
  const { id: batchId, blockers } = batch;
  const isDraft = batch.status === 'draft';
  const hasChanged =
    canSubmitBatch && !isSameSubmission(batch, reviewedSubmission);
  const dispatchNumberBlocker = blockers.find(
    ({ field, reason }) =>
      field === 'fruitDispatchNumber' && reason !== 'required',
  );

  // Submitted here or on another device, the batch is now shown by its own screen.
  useEffect(() => {
    if (!isDraft) {
      navigation.popTo('Batch', { batchId });
    }
  }, [isDraft, navigation, batchId]);

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('title')}
          subtitle={joinDetails(
            t('common:batch_name', { number: batch.localNumber }),
            farm?.name,
          )}
          onBack={navigation.goBack}
        />
      }
      footer={
        <>
          {hasChanged && <ErrorLine message={t('changed.reminder')} />}
          <ButtonRow>
            <Button
              variant="outline"
              label={t('common:action.back')}
              onPress={navigation.goBack}
            />
            {canSubmitBatch && (
              <Button
                icon="paper-plane"
                label={t('confirm')}
                isDisabled={!isDraft || hasChanged || blockers.length > 0}
                onPress={() => submitBatch({ batchId, reviewedSubmission })}
              />
            )}
          </ButtonRow>
        </>
      }
    >
      {hasChanged && (
        <Banner
          isAlert
          tone="warning"
          title={t('changed.title')}
          message={t('changed.message')}
        >
          <Button
            isCompact
            variant="outline"
            label={t('changed.action')}
            onPress={() => setReviewedSubmission(getSubmission(batch))}
          />
        </Banner>
      )}
      {blockers.length > 0 && (
        <BlockerList
          blockers={blockers}
          onPressField={requestedField =>
            navigation.popTo('Batch', { batchId, requestedField })
          }
        />
      )}
      <DocketCard
        batch={batch}
        dispatchNumberError={
          dispatchNumberBlocker && getBlockerMessage(t, dispatchNumberBlocker)
        }
      />
      <HintLine
        icon="lock-closed-outline"
        message={t(canSubmitBatch ? 'final_hint' : 'read_only_hint')}
      />
    </ScreenLayout>
  );
};

export default BatchReview;
