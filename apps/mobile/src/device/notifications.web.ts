import type { notifications as phoneNotifications } from "./notifications";

const supported = typeof Notification !== "undefined";
const tapListeners = new Set<(href: string) => void>();

export const notifications: typeof phoneNotifications = {
  isAllowed: async () => supported && Notification.permission === "granted",
  ask: async () => supported && (await Notification.requestPermission()) === "granted",

  async show({ title, body, href }) {
    new Notification(title, { body }).onclick = () => {
      window.focus();
      for (const open of tapListeners) open(href);
    };
  },

  onTap(open) {
    tapListeners.add(open);
    return () => void tapListeners.delete(open);
  },
};
