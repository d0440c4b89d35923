export const device = {
  gotIt: 'Got it',
  untrusted:
    'This phone does not trust the server’s certificate. Check the phone’s date, then tell your administrator.',
  update: {
    ready: 'A new version is ready.',
    now: 'Update',
    needed: 'Ask your administrator for the new app, and install it over this one. Your work is still sent.',
  },
  install: {
    title: 'Install the app',
    why: 'Install the app, so that this phone keeps unsent signatures.',
    now: 'Install',
    sendFirst: 'First send what is waiting under Sync. It does not move to the installed app.',
    share: 'Tap the browser’s Share button.',
    addToHome: 'Choose “Add to Home Screen”.',
    signInAgain: 'Open Warehouse from the home screen, and sign in there.',
    menu: 'Open the browser’s menu.',
    chooseInstall: 'Choose “Install app” or “Add to Home screen”.',
    openIt: 'From now on, open Warehouse from the home screen.',
  },
  failure: {
    title: 'This screen stopped working',
    hint: 'What you saved or signed is kept. If it happens again, show this page to your administrator.',
    startAgain: 'Start again',
  },
};
