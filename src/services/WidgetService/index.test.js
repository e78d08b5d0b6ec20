import { requireNativeModule } from 'expo';
import { createWidgetService } from '.';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

let nativeModule;
let widget;

beforeEach(() => {
  nativeModule = { setSnapshot: jest.fn() };
  requireNativeModule.mockReturnValue(nativeModule);
  widget = createWidgetService();
});

test('passes the snapshot as JSON', async () => {
  await widget.setSnapshot({ title: 'Pouring water' });

  expect(nativeModule.setSnapshot).toHaveBeenCalledWith(
    '{"title":"Pouring water"}',
  );
});

test('clears the snapshot of an earlier launch', async () => {
  await widget.setSnapshot(null);

  expect(nativeModule.setSnapshot).toHaveBeenCalledWith(null);
});

test('does not reload the widget for an unchanged snapshot', async () => {
  await widget.setSnapshot({ title: 'Pouring water' });
  await widget.setSnapshot({ title: 'Pouring water' });

  expect(nativeModule.setSnapshot).toHaveBeenCalledTimes(1);
});
