import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Root } from '@/Root';
import { deviceServices } from '@/services/device-services';

registerRootComponent(() => <Root services={deviceServices} />);
