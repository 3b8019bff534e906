import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import './backgroundSync';
import { Root } from './Root';

void preventAutoHideAsync();
registerRootComponent(Root);
