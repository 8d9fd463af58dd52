import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { prefetchMe } from '@/store/session/account';

prefetchMe();
registerRootComponent(App);
