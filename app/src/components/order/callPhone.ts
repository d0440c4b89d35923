import {Linking} from 'react-native';
import {common} from '../../i18n/common';
import {toast} from '../common';

export const callPhone = (phone: string) =>
  Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() => toast.error(common.t('cannotCall')));
