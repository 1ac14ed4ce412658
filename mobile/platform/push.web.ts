import { LOCAL_TOKEN, type PushService, type Topic } from '../alerts/types';

const PERMISSIONS = { default: 'unasked', granted: 'granted', denied: 'refused' } as const;

// Browsers on phones notify only through a service worker, so every browser is given one.
// Safari on an iPhone has `Notification` only once the app is on the Home Screen.
const supported = 'Notification' in window && 'serviceWorker' in navigator;

let worker: ServiceWorker | null = null;
const fleetingTopics = new Set<Topic>();

function takeDownFleeting(): void {
  if (fleetingTopics.size > 0) worker?.postMessage([...fleetingTopics]);
}
window.addEventListener('pagehide', takeDownFleeting);
document.addEventListener('freeze', takeDownFleeting);

export const push: PushService = {
  permission: async () => (supported ? PERMISSIONS[Notification.permission] : 'unsupported'),
  requestPermission: async () => PERMISSIONS[await Notification.requestPermission()],
  async register() {
    if ((await push.permission()) !== 'granted') return null;
    await navigator.serviceWorker.register('/service-worker.js');
    return LOCAL_TOKEN;
  },
  onNotification(handler) {
    if (!supported) return () => {};
    const onTap = ({ data }: MessageEvent<Topic>): void => handler(data);
    navigator.serviceWorker.addEventListener('message', onTap);
    return () => navigator.serviceWorker.removeEventListener('message', onTap);
  },
  async show({ topic, title, body, silent, fleeting }) {
    // One that only replaced its predecessor would arrive unannounced.
    await push.dismiss(topic);
    const registration = await navigator.serviceWorker.ready;
    worker = registration.active;
    if (fleeting) fleetingTopics.add(topic);
    await registration.showNotification(title, {
      body,
      silent,
      tag: topic,
      icon: '/icon-192.png',
      data: location.pathname,
    });
  },
  async dismiss(topic) {
    if (!supported) return;
    if (topic) fleetingTopics.delete(topic);
    const registration = await navigator.serviceWorker.getRegistration();
    const shown = await registration?.getNotifications({ tag: topic });
    shown?.forEach((notification) => notification.close());
  },
  openSettings: null,
};
