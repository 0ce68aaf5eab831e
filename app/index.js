import 'react-native-get-random-values';
import 'intl-pluralrules';
// Android may start the app without a screen, to report a notification's event.
import './src/shared/services/notifications';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import App from './src/App';

AppRegistry.registerComponent(name, () => App);
