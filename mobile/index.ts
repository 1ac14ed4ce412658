import { registerRootComponent } from 'expo';
import { App } from './App';
import { loadIconFont } from './platform/iconFont';
import { keepCallsThroughErrors } from './platform/uncaughtErrors';

keepCallsThroughErrors();
void loadIconFont();
registerRootComponent(App);
