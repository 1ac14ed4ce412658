import { LOCAL_TOKEN, type PushService, type Topic } from '../alerts/types';
import { createListeners } from '../utils/listeners';

const PERMISSIONS = { default: 'unasked', granted: 'granted', denied: 'refused' } as const;

// Browsers on phones notify only through a service worker; Android's throw at the constructor.
const supported = 'Notification' in window && !navigator.userAgent.includes('Android');

const shown = new Map<Topic, Notification>();
const tapped = createListeners<Topic>();

export const push: PushService = {
  permission: async () => (supported ? PERMISSIONS[Notification.permission] : 'unsupported'),
  requestPermission: async () => PERMISSIONS[await Notification.requestPermission()],
  register: async () => ((await push.permission()) === 'granted' ? LOCAL_TOKEN : null),
  onNotification: tapped.add,
  async show({ topic, title, body, silent }) {
    // One that only replaced its predecessor would arrive unannounced.
    shown.get(topic)?.close();
    const notification = new Notification(title, { body, silent });
    notification.onclick = () => {
      window.focus();
      notification.close();
      tapped.emit(topic);
    };
    shown.set(topic, notification);
  },
  async dismiss(topic) {
    for (const each of topic ? [topic] : [...shown.keys()]) {
      shown.get(each)?.close();
      shown.delete(each);
    }
  },
  openSettings: null,
};
