import { registerRootComponent } from 'expo';
import { App } from '@/boot/App';

registerRootComponent(App);
