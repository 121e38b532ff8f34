import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Root } from '@/Root';
import { services } from './services';

registerRootComponent(() => <Root services={services} />);
