import '../../global.css';
import './page.css';
import {createRoot} from 'react-dom/client';
import {App} from '../../src/App';
import {createClock} from '../../src/lib/clock/Clock';
import {createLocalHealth} from '../../src/lib/health/localHealth';
import {createLocalServices} from '../../src/lib/localServices';
import {startRuntime} from '../../src/sync/runtime';
import {STORES, isStoreName} from '../stores';
import {fontFaces} from './fonts';
import {healthContents} from './healthContents';
import {download} from './standIns/download';
import {keepKeyboardInFront} from './standIns/keyboardFocus';
import {pretendPhoneScreen} from './standIns/phoneScreen';

const options = new URLSearchParams(location.search);
const chosen = options.get('store') ?? '';
const store = isStoreName(chosen) ? chosen : 'full';

keepKeyboardInFront();
pretendPhoneScreen(Number(options.get('textScale')) || 1);
document.head.appendChild(document.createElement('style')).textContent =
  await fontFaces();

const contents =
  store === 'empty' ? {} : await healthContents(options, createClock().now());
const services = createLocalServices(
  createLocalHealth(contents, STORES[store]),
  {
    sharing: download,
    storage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
  },
);
// For the console and the browser tests: `preview.health.conditions.failing = true`.
Object.assign(window, {preview: services});

createRoot(document.getElementById('root')!).render(
  <App runtime={startRuntime(services)} />,
);
