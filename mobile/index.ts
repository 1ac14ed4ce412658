import { registerRootComponent } from 'expo';
import { App } from './App';
import { loadIconFont } from './platform/iconFont';

void loadIconFont();
registerRootComponent(App);
