import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBinActions } from '../../hooks/binHooks';
import { playVibration } from '../../utils/vibration';
import { useScanSession } from '../common/useScanSession';
import { useUnknownTagPrompt } from '../common/useUnknownTagPrompt';

/** Reads one tag after `onStart`, and opens its bin or offers to register it. */
export const useScanToFind = () => {
  const { t } = useTranslation('scanning');
  const navigation = useNavigation();
  const { lookUpTag } = useBinActions();
  const promptToRegister = useUnknownTagPrompt();
  const [isActive, setIsActive] = useState(false);
  const handleStop = useCallback(() => setIsActive(false), []);
  useFocusEffect(useCallback(() => handleStop, [handleStop]));

  const handleTag = async tagId => {
    if (!isActive) {
      return;
    }
    handleStop();
    await scanner.stopScanning();
    const lookup = await lookUpTag({ tagId });
    playVibration(lookup.bin ? 'added' : 'refused');
    const isUnknown = lookup.isSuccess && !lookup.bin;
    const { bin } = isUnknown ? await promptToRegister({ tagId }) : lookup;
    if (bin) {
      navigation.navigate('BinDetail', { binId: bin.id });
    }
  };

  const scanner = useScanSession({
    isActive,
    message: t('ready.message'),
    onTag: handleTag,
  });

  return {
    isSupported: scanner.availability !== 'unsupported',
    isScanning: scanner.status === 'scanning',
    problemMessage: scanner.problemMessage,
    onStart: isActive ? scanner.startScanning : () => setIsActive(true),
    onStop: handleStop,
  };
};
