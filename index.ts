import { registerRootComponent } from 'expo';
import { AppRoot } from '@/app/AppRoot';
import { startUp } from '@/app/startUp';

startUp();
registerRootComponent(AppRoot);
