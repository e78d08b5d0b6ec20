import { Dialog } from './Dialog';

export function createDateTimePickerService() {
  return { Dialog };
}
