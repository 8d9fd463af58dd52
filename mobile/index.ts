import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '@/app/App';
import { prefetchMe } from '@/store/session/account';

// A phone opens on the member that it has saved, and must read its keychain inside the error boundary.
if (Platform.OS === 'web') prefetchMe();
registerRootComponent(App);
