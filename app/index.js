// uuid reads crypto.getRandomValues as it loads, so this import comes first.
import 'react-native-get-random-values';
// Metro loads a module only when one of its exports is first used. These must do their work before any screen.
import './src/locales/index';
import './src/services/device/alerts';
import './src/services/reminders/accountAlerts';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';

AppRegistry.registerComponent(name, () => App);
