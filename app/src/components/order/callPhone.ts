import {Linking} from 'react-native';
import {translate} from '../../i18n';
import {toast} from '../common';

export const callPhone = (phone: string) =>
  Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() => toast.error(translate('common', 'cannotCall')));
