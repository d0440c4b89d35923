// Other modules run when they are first used (metro.config.js).

// These listen to the browser.
import './platform/homeScreen';
import './platform/sound';

// These read what was stored, which must be there before a screen shows or changes it.
import './features/deliveries/reconcileDraft';
import './services/deliveriesQuery';
import './store/cart';
