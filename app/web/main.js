import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import { App } from '../src/App';

// A browser fetches a face when it is first drawn, by which time the signal may be gone.
Promise.allSettled([...document.fonts].map((face) => face.load()));

AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
