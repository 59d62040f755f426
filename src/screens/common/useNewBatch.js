import { useNavigation } from '@react-navigation/native';
import { useBatchActions } from '../../hooks/batchHooks';

/** Returns a press handler that creates a draft and opens it. */
export const useNewBatch = () => {
  const navigation = useNavigation();
  const { createBatch } = useBatchActions();

  return async () => {
    // The second tap of a double tap can land while this screen slides away.
    if (!navigation.isFocused()) {
      return;
    }
    const { isSuccess, batchId } = await createBatch();
    if (isSuccess) {
      navigation.navigate('Batch', { batchId });
    }
  };
};
