import 'react-native-get-random-values';
import './global.css';
import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {App} from './src/App';
import {createDeviceServices} from './src/lib/deviceServices';
import {startRuntime} from './src/sync/runtime';

// Started here, not in a component: a background launch may never show a screen.
const runtime = startRuntime(createDeviceServices());

function Root() {
  return <App runtime={runtime} />;
}

AppRegistry.registerComponent(name, () => Root);
