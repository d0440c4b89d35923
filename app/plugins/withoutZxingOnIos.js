const {withPodfileProperties} = require('expo/config-plugins');

/**
 * On iOS expo-camera hands Code 39 to ZXing, which does not say where a code is, so one outside the viewfinder would
 * count. Without that pod, iOS reads every kind itself. List this before expo-camera, which would undo it.
 */
module.exports = config =>
  withPodfileProperties(config, mod => {
    mod.modResults['expo.camera.barcode-scanner-enabled'] = 'false';
    return mod;
  });
