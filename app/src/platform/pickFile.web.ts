import type {PickFile} from './pickFile.types';

export const pickFile: PickFile = () =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: '.xlsx,.csv,.tsv,.txt',
      hidden: true,
    });
    const finish = () => {
      resolve(input.files?.[0]);
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari reports no choice from an input that is not in the page.
    document.body.append(input);
    input.click();
  });
