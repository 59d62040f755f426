import { useNavigation } from '@react-navigation/native';
import { useDialog } from '../../components';
import { useLanguagePicker } from '../common/useLanguagePicker';
import { useSyncNow } from '../common/useSyncNow';
import MenuSheet from './MenuSheet';
import { useSignOut } from './useSignOut';

/** Returns a function that opens the menu and carries out the chosen item. */
export const useHomeMenu = () => {
  const navigation = useNavigation();
  const { openSheet } = useDialog();
  const { languageName, openLanguagePicker } = useLanguagePicker();
  const syncNow = useSyncNow();
  const signOut = useSignOut();

  const handlersByItem = {
    syncNow,
    syncDetails: () => navigation.navigate('SyncDetails'),
    language: openLanguagePicker,
    signOut,
  };

  return async () => {
    const choice = await openSheet(close => (
      <MenuSheet languageName={languageName} onClose={close} />
    ));
    if (choice) {
      handlersByItem[choice.item](choice);
    }
  };
};
