import {button} from '../support';
import type {Form} from '../support/formWalk';

export const forms: Form[] = [
  {
    name: 'Start a stocktake',
    files: ['StartSheet'],
    async open({page, visit}) {
      await visit('stocktakes');
      await button(page, 'New stocktake').click();
      return {save: button(page, 'Start counting')};
    },
  },
];
