import { requireNativeModule } from 'expo';

/** Hands the snapshot to modules/shelf-widget, which stores it and reloads the widget. */
export function createWidgetService() {
  const nativeModule = requireNativeModule('ShelfWidget');
  let storedJson;

  return {
    async setSnapshot(snapshot) {
      const json = snapshot && JSON.stringify(snapshot);
      // WidgetKit limits the number of reloads per day.
      if (json !== storedJson) {
        nativeModule.setSnapshot(json);
        storedJson = json;
      }
    },
  };
}
