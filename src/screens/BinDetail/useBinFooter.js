import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, useDialog, useToast } from '../../components';
import { useBinActions } from '../../hooks/binHooks';
import { usePermission } from '../../hooks/sessionHooks';
import { getBinName } from '../common/binText';
import { useBinRemoval } from '../common/useBinRemoval';

const DeleteBinButton = ({ bin, label, isCompact }) => {
  const { t } = useTranslation('bins');
  const navigation = useNavigation();
  const { confirmAction } = useDialog();
  const { showToast } = useToast();
  const { deleteBin } = useBinActions();

  const handleDelete = async () => {
    const isConfirmed = await confirmAction({
      icon: 'trash-outline',
      tone: 'danger',
      title: t('delete.title', { bin: getBinName(bin) }),
      message: t(
        bin.isRegistrationRefused
          ? 'sync:discard.creation_message'
          : 'delete.message',
      ),
      confirmLabel: t('delete.confirm'),
    });
    if (isConfirmed && (await deleteBin({ binId: bin.id })).isSuccess) {
      navigation.goBack();
      showToast({ message: t('delete.done', { bin: getBinName(bin) }) });
    }
  };

  return (
    <Button
      variant="danger"
      icon="trash-outline"
      label={label}
      isCompact={isCompact}
      onPress={handleDelete}
    />
  );
};

const UseReplacementButton = ({ bin }) => {
  const { t } = useTranslation('bins');
  const navigation = useNavigation();
  const { replaceDuplicateBins } = useBinActions();
  const { id, code } = bin.replacement.bin;

  const handleReplace = async () => {
    if ((await replaceDuplicateBins({ binIds: [bin.id] })).isSuccess) {
      navigation.setParams({ binId: id });
    }
  };

  return (
    <Button
      icon="swap-horizontal"
      label={t('conflict.use_instead', { code })}
      onPress={handleReplace}
    />
  );
};

/** Returns the footer of Bin detail for the bin's state and the user's role, or null. */
export const useBinFooter = (bin, isNew) => {
  const { t } = useTranslation('bins');
  const navigation = useNavigation();
  const removeBin = useBinRemoval();
  const isRegistered = bin.status === 'registered';
  const canEditBin = usePermission('editBin') && isRegistered;
  const canDeleteBin = usePermission('deleteBin') && isRegistered;

  if (bin.isRegistrationRefused) {
    return (
      <>
        <DeleteBinButton
          bin={bin}
          label={t('delete.confirm')}
          isCompact={bin.replacement?.isUsable}
        />
        {bin.replacement?.isUsable && <UseReplacementButton bin={bin} />}
      </>
    );
  }
  if (bin.batchStatus === 'draft') {
    return (
      <Button
        variant="danger"
        icon="remove-circle-outline"
        label={t('remove_from_batch')}
        onPress={() => removeBin(bin)}
      />
    );
  }
  if (!canEditBin && !isNew) {
    return null;
  }
  return (
    <>
      {canEditBin && (
        <ButtonRow isEven={isNew}>
          {canDeleteBin && (
            <DeleteBinButton
              bin={bin}
              label={t('common:action.delete')}
              isCompact={isNew}
            />
          )}
          <Button
            variant={isNew ? 'outline' : 'primary'}
            icon="create-outline"
            label={t('edit')}
            isCompact={isNew}
            onPress={() => navigation.navigate('EditBin', { binId: bin.id })}
          />
        </ButtonRow>
      )}
      {isNew && (
        <Button
          variant="scan"
          label={t('register_another')}
          onPress={() =>
            navigation.replace('RegisterBin', { binTypeId: bin.binTypeId })
          }
        />
      )}
    </>
  );
};
