export const forms = {
  checkQuantity: 'Check the quantity',
  keepQuantity: 'Keep {{qty}}',
  notANumber: 'That was a scanned code, so it was not taken as a number.',
  large: {
    title_one: 'Is this figure right?',
    title_other: 'Are these {{count}} figures right?',
    line: '{{name}}: {{qty}}, against {{expected}} expected',
    confirm: 'Yes, save',
    correct: 'No, correct it',
  },
  changedTo: 'Somebody else has changed this to “{{value}}”. Save again to replace it with yours.',
  changed: 'Somebody else has changed this too. Save again to replace it with yours.',
  lost: {
    finding: 'No answer came, so it is not known yet whether that was saved. The app is finding out.',
    leaving: 'What you sent may have been saved. The app will tell you as soon as it knows.',
    saved: 'It was saved',
    savedAs: '{{what}} was saved',
    savedHint:
      'What you sent from “{{screen}}” ({{time}}) did arrive, so do not enter it again. Anything that you typed afterwards is not in it.',
    notSaved: 'It was not saved',
    notSavedHint: 'What you sent from “{{screen}}” ({{time}}) never arrived. Send it again if it is still needed.',
    payment: 'The payment of {{amount}}',
    open: 'Show it',
    ok: 'Got it',
  },
};
