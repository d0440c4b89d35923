import {button, field} from '../support';
import type {Form} from '../support/formWalk';

export const forms: Form[] = [
  {
    name: 'Settings',
    files: ['SettingsScreen'],
    edits: true,
    async open({page, server: {manager}, visit}) {
      await visit('settings');
      const change = () => manager.updateSettings({body: {paymentDetails: 'Our new bank account'}});
      const rival = {change, read: async () => (await manager.getSettings()).paymentDetails};
      return {number: field(page, 'Payment terms'), kind: 'whole', save: button(page, 'Save'), rival};
    },
  },
];
