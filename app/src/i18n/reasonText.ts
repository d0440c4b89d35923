import {isReasonCode} from '@wdm/domain';
import {translate} from '.';

/** A stored reason for its reader: a preset in their language, and anything else as it was typed. */
export const reasonText = (stored: string | null | undefined): string =>
  stored && isReasonCode(stored) ? translate('reasons', stored) : (stored ?? '');
