import { registerRootComponent } from 'expo';

import App from './App';
import './src/services/textDecoder';

registerRootComponent(App);
