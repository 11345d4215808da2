import './services/no-eval';
import { registerRootComponent } from 'expo';
import { App } from './app/app';

registerRootComponent(App);
