import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {addDays} from '@wdm/domain';
import {CameraView} from 'expo-camera';
import {impactAsync} from 'expo-haptics';
import {Linking, Platform} from 'react-native';
import {showOrder, showTab} from '../src/navigation/routes';
import {createScriptedNotifier} from '../src/services/notifier/scriptedNotifier';
import {business, callAs} from './business';
import {cameraPermission, moveAppTo, player, pressAndroidBack, sharedFiles} from './phone';
import {expectScreen, openAppAs, press} from './renderApp';

const findCamera = () => waitFor(() => screen.UNSAFE_getByType(CameraView));

async function showToCamera(type, data) {
  const {props} = await findCamera();
  props.onLayout({nativeEvent: {layout: {width: 390, height: 200}}});
  props.onBarcodeScanned({type, data, cornerPoints: [{x: 195, y: 100}]});
}

async function openOrder(order) {
  await openAppAs(business.manager);
  showOrder(order.id, 'manager');
  await screen.findByText('Timeline');
}

test('a receipt is opened by its QR, and counted by the camera and a hardware scanner', async () => {
  const {purchase, product} = business;
  await openAppAs(business.manager);
  showTab('Scan');
  await showToCamera('qr', `wdm:order:${purchase.qrToken}`);
  const counted = () => screen.getByLabelText(`Counted ${product.name}`);
  await waitFor(counted);

  await press('Turn the torch on');
  expect((await findCamera()).props.enableTorch).toBe(true);
  await showToCamera('ean13', `0${product.barcode}`);
  const scanner = screen.getByTestId('hardware-scanner', {includeHiddenElements: true});
  for (let scans = 0; scans < 2; scans++) {
    fireEvent.changeText(scanner, product.barcode);
    fireEvent(scanner, 'submitEditing', {nativeEvent: {text: product.barcode}});
  }
  await waitFor(() => expect(counted()).toHaveDisplayValue('3'));
  expect(impactAsync).toHaveBeenCalled();

  await press('Confirm');
  await screen.findByText(`${purchase.code} received into stock`);
});

test('a refused camera leads to Settings, and starts once it is allowed there', async () => {
  cameraPermission.dialog.mockResolvedValue(false);
  await openAppAs(business.manager);
  showTab('Scan');
  await screen.findByLabelText('Barcode, SKU or order code');
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  moveAppTo('background');
  cameraPermission.status = 'granted';
  moveAppTo('active');
  expect((await findCamera()).props.facing).toBe('back');
});

test('a menu hands over to a sheet, and that to the date picker', async () => {
  const day = addDays(business.today, 20);
  await openOrder(business.order);
  await press('More actions');
  await press('Change date');
  await press(/^Due date:/);
  const picker = await waitFor(() => screen.UNSAFE_getByType('DateTimePicker'));
  // A picker answers in the phone's own time zone, with the time of day left in.
  fireEvent(picker, 'change', {type: 'set'}, new Date(`${day}T23:30`));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));
  await waitFor(() => expect(screen.UNSAFE_queryAllByType('DateTimePicker').length).toBe(0));
  await press('Save');
  await screen.findAllByText(/^Moved to/);
  expect((await callAs('manager', 'getOrder', {params: business.order})).dueDate).toBe(day);
});

test('a menu hands over to a question', async () => {
  await openOrder(business.purchase);
  await press('More actions');
  await press('Cancel order');
  await screen.findByText('This cannot be undone.');
  await press('Cancel order');
  expect(await screen.findAllByText('Cancelled')).not.toHaveLength(0);
});

test('a report is shared as a workbook', async () => {
  await openAppAs(business.manager);
  showTab('Reports');
  await press('Export');
  await press(/XLSX/);
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  const [{name, type, bytes}] = sharedFiles;
  expect([name.slice(-5), bytes.toString('latin1', 0, 2)]).toEqual(['.xlsx', 'PK']);
  expect(type).toBe('application/vnd.openxmlformats-officedocument.spreadsheetml.sheet');
});

test('a new order chimes, and its alert opens the order', async () => {
  const notifier = createScriptedNotifier();
  await openAppAs(business.manager, notifier);
  expect(notifier.registeredUser()).toBe(business.manager.user.id);

  const notification = {kind: 'order_placed', title: 'A new order', orderId: business.order.id};
  notifier.send({event: 'notification.created', notification});
  fireEvent.press(await screen.findByText('A new order'));
  await expectScreen('Order');
  expect(player.play).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test("Android's back button closes a sheet, then a screen, and the drawer before the tab", async () => {
    await openOrder(business.order);
    await press('More actions');
    await screen.findByText('Order again');
    pressAndroidBack();
    await waitFor(() => expect(screen.queryAllByText('Order again').length).toBe(0));
    await expectScreen('Order');
    pressAndroidBack();
    await expectScreen('Orders');

    showTab('Production');
    await expectScreen('Production');
    await press('Menu');
    await screen.findByText('Sign out');
    pressAndroidBack();
    await waitFor(() => expect(screen.queryAllByText('Sign out').length).toBe(0));
    await expectScreen('Production');
  });
}
