import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Root } from './Root';

void preventAutoHideAsync();
registerRootComponent(Root);
