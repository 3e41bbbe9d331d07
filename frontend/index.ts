import './global.css';
import { platformServices } from './platform';
import { startApp } from './src/start-app';

startApp(platformServices);
