import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Root } from '@/Root';
import { NotificationTray } from './push/NotificationTray';
import { services } from './services';

registerRootComponent(() => (
  <>
    <Root services={services} />
    <NotificationTray />
  </>
));
