import { CURRENCY_BY_COUNTRY_CODE } from '@/components/garage/business-fields';
import { getDeviceCountryCode } from '@/lib/locale';

export function getDeviceCurrency(): string | undefined {
  return CURRENCY_BY_COUNTRY_CODE.get(getDeviceCountryCode() ?? 'US');
}
