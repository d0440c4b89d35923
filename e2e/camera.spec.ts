import {printedCorner} from '../server/test/harness/pdf';
import {addProduct, expect, expectAccessible, heading, shown} from './support';
import {barcodePicture, test, WITH_CAMERA} from './support/camera';
import {counted, expectCounting, orderFromSupplier} from './support/scanning';

const RICE_CODE = '0884912129741';
const LIME_CODE = '4006381333931';
const SALT_CODE = '5012345678900';
const GAP = {seconds: 2.5};

/** The top of a slip's first page, as printed and held before the camera. */
const printed = (pdf: Buffer) => printedCorner(pdf, 340, 480);

async function orderGroceries(server) {
  return orderFromSupplier(server, [
    [await addProduct(server, {name: 'Jasmine rice', barcode: RICE_CODE}), '20'],
    [await addProduct(server, {name: 'Limes', barcode: LIME_CODE}), '5'],
    [await addProduct(server, {name: 'Salt', barcode: SALT_CODE}), '5'],
  ]);
}

/** Ends a film: once the limes are counted, all that came before has been seen. */
const closingScene = async () => ({picture: await barcodePicture('ean13', LIME_CODE), seconds: 30});

test('Acceptance 4: Receipt QR opens Order check', async ({server, openAs, film}) => {
  const order = await orderGroceries(server);
  const [slip] = (await server.supplier.listDocuments({query: {orderId: order.id}})).items;
  await film([{picture: await printed(await server.supplier.getDocumentPdf({params: {id: slip!.id}})), seconds: 1}]);

  const page = await openAs(server.manager, 'scan', WITH_CAMERA);

  await expect(heading(page, 'Order check')).toBeVisible({timeout: 30_000});
  await expect(shown(page, `${order.code} · ${order.partyName}`)).toBeVisible();
  await expectCounting(page);
  await expectAccessible(page);
});

test('Acceptance 5: Barcode counting', async ({server, openAs, film}) => {
  const order = await orderGroceries(server);
  // Each showing is long enough to be decoded many times, and must count once.
  const showing = {picture: await barcodePicture('ean13', RICE_CODE), seconds: 3};
  // The camera sees this carton above the strip that the screen shows.
  const neighbour = {picture: await barcodePicture('ean13', SALT_CODE, {height: 4, paddingheight: 2}), top: 0, ...GAP};
  await film([GAP, showing, neighbour, showing, GAP, showing, await closingScene()]);

  const page = await openAs(server.manager, `orders/${order.id}/check`, WITH_CAMERA);

  await expect(counted(page, 'Limes')).toHaveValue('1', {timeout: 45_000});
  await expect(counted(page, 'Jasmine rice')).toHaveValue('3');
  await expect(counted(page, 'Salt')).toHaveValue('0');
});
