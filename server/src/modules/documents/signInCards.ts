import type {AnyContext} from '../../context';
import type {SignInCard} from './pdf/signInCards';

/** `address` is the app's, and goes into each card's QR code. */
export const printSignInCards = async ({settings, now}: AnyContext, address: string, cards: readonly SignInCard[]) =>
  (await import('./pdf/signInCards')).renderSignInCards(cards, {name: settings.name, address}, now);
