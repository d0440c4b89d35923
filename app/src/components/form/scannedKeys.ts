import {gtinReadings} from '@wdm/domain';

/** Only speed tells a scanner from a person: this many keys, at this average gap. */
const BURST = {keys: 8, gapMs: 40};
const PAUSE_MS = 250;

/** Follows a number field's text, to notice when a scanner that acts as a keyboard has typed into it. */
export class ScannedKeys {
  private run = {textBefore: '', firstText: '', keys: 0, startedAt: 0, lastKeyAt: 0};
  private untouchedText = '';

  note(textBefore: string, text: string): void {
    const now = Date.now();
    if (this.run.keys === 0) this.untouchedText = textBefore;
    if (this.run.keys === 0 || now - this.run.lastKeyAt > PAUSE_MS) {
      this.run = {textBefore, firstText: text, keys: 0, startedAt: now, lastKeyAt: now};
    }
    this.run.keys++;
    this.run.lastKeyAt = now;
  }

  /** At Enter or Tab. No quantity is as long as a barcode, so there its check digit is proof at any speed. */
  end(text: string, isQuantity: boolean): {code: string; textBefore: string} | null {
    const {textBefore, firstText, keys, startedAt} = this.run;
    this.run.keys = 0;
    if (keys === 0) return null;
    const added = text.slice(firstText.length - 1);
    const barcode = isQuantity && [added, text].find(code => gtinReadings(code).length > 0);
    if (barcode) return {code: barcode, textBefore: barcode === added ? textBefore : this.untouchedText};
    const isBurst = keys >= BURST.keys && Date.now() - startedAt <= keys * BURST.gapMs && !/^[\d ]*[.,]/.test(added);
    return isBurst ? {code: added, textBefore} : null;
  }
}
