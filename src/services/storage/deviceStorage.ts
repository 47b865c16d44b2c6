import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** A named store: unlike the package's default export, its `setMany` is atomic on iOS too. */
export const deviceStorage = createAsyncStorage('pincite');
