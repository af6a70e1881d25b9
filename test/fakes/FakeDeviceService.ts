import { DEVICE_SETTINGS } from "../support/fixtures";

/** Its clock is Jest's fake clock. */
export class FakeDeviceService {
  settings = DEVICE_SETTINGS;
  appearance = null;
  isSplashVisible = true;
  idCount = 0;
  foregroundListeners = new Set();

  getNow = () => Date.now();
  getSettings = () => this.settings;
  createId = () => `id-${++this.idCount}`;

  addForegroundListener = (listener) => {
    this.foregroundListeners.add(listener);
    return () => this.foregroundListeners.delete(listener);
  };

  setAppearance = (appearance) => {
    this.appearance = appearance;
  };

  hideSplashScreen = () => {
    this.isSplashVisible = false;
  };

  /** Returns to the app with `changedSettings` applied, as after a visit to the system settings. */
  enterForeground(changedSettings = {}) {
    this.settings = { ...this.settings, ...changedSettings };
    this.foregroundListeners.forEach((listener) => listener());
  }
}
