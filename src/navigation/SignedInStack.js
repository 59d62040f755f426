import { createNativeStackNavigator } from '@react-navigation/native-stack';
import BatchScreen from '../screens/Batch/BatchScreen';
import BatchContentsScreen from '../screens/BatchDetail/BatchContentsScreen';
import BatchesScreen from '../screens/Batches/BatchesScreen';
import BinDetailScreen from '../screens/BinDetail/BinDetailScreen';
import EditBinScreen from '../screens/BinDetail/EditBinScreen';
import BinsScreen from '../screens/Bins/BinsScreen';
import HomeScreen from '../screens/Home/HomeScreen';
import RegisterBinScreen from '../screens/RegisterBin/RegisterBinScreen';
import ReviewScreen from '../screens/Review/ReviewScreen';
import AddByCodeScreen from '../screens/ScanBins/AddByCodeScreen';
import ScanBinsScreen from '../screens/ScanBins/ScanBinsScreen';
import SyncDetailsScreen from '../screens/SyncDetails/SyncDetailsScreen';

const Stack = createNativeStackNavigator();

// Not a native modal: on iOS that would cover the dialog host.
const SHEET_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false };

/** The screens of a signed-in user. */
const SignedInStack = () => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="Home" component={HomeScreen} />
    <Stack.Screen name="SyncDetails" component={SyncDetailsScreen} />
    <Stack.Screen name="RegisterBin" component={RegisterBinScreen} />
    <Stack.Screen name="Bins" component={BinsScreen} />
    <Stack.Screen name="BinDetail" component={BinDetailScreen} />
    <Stack.Screen name="EditBin" component={EditBinScreen} />
    <Stack.Screen name="Batches" component={BatchesScreen} />
    <Stack.Screen name="Batch" component={BatchScreen} />
    <Stack.Screen name="BatchContents" component={BatchContentsScreen} />
    <Stack.Screen
      name="ScanBins"
      component={ScanBinsScreen}
      options={SHEET_OPTIONS}
    />
    <Stack.Screen name="AddByCode" component={AddByCodeScreen} />
    <Stack.Screen name="Review" component={ReviewScreen} />
  </Stack.Navigator>
);

export default SignedInStack;
