import { createListeners } from '../utils/listeners';
import { LOCAL_TOKEN, type PushService, type PushTarget } from './pushTypes';

// Browsers on iPhones have no such interface.
const supported = 'Notification' in window;
const taps = createListeners<PushTarget>();
const showing = new Set<Notification>();

export const pushService: PushService = {
  requestPermission: async () =>
    supported && (await Notification.requestPermission()) === 'granted',
  register: async () => (supported && Notification.permission === 'granted' ? LOCAL_TOKEN : null),
  async show({ title, body, target, silent }) {
    const note = new Notification(title, { body, silent });
    showing.add(note);
    note.onclose = () => showing.delete(note);
    note.onclick = () => {
      window.focus();
      note.close();
      taps.tell(target);
    };
  },
  onNotification: taps.add,
  clear: async () => showing.forEach((note) => note.close()),
};
