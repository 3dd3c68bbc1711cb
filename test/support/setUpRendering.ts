import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { cleanupAsync } from '@testing-library/react-native/pure';

// App loads the font before its first screen. Otherwise each icon loads it, and then updates outside `act`.
beforeAll(() => MaterialCommunityIcons.loadFont());

// The testing library's own hook waits before it unmounts, and a pending animation would then update outside `act`.
afterEach(cleanupAsync);
