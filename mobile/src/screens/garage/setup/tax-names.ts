const COUNTRY_CODES_BY_TAX_NAME = {
  ALV: 'AX FI',
  BTW: 'NL SR',
  'Consumption tax': 'JP',
  DPH: 'CZ SK',
  GCT: 'JM',
  GST: 'AU BZ IN JE MV NZ PG PK SG SL',
  'GST/HST': 'CA',
  IGV: 'PE',
  IVA: 'AO AR BO CL CO CR EC ES GT IT MX MZ NI PT PY SV UY VE',
  KDV: 'TR',
  Moms: 'DK SE',
  MVA: 'NO',
  MWST: 'CH LI',
  'MwSt.': 'DE',
  PPN: 'ID',
  'Sales tax': 'JO PR US',
  SST: 'MY',
  // These countries have no single VAT or sales tax.
  Tax: 'BM BN BR GG GI HK IQ KW KY LY MO QA',
  TVA: 'BE CI CM DZ FR LU MA MC RO SN TN',
  'USt.': 'AT',
};

export function getDefaultTaxName(countryCode: string): string {
  const entry = Object.entries(COUNTRY_CODES_BY_TAX_NAME).find(([, countryCodes]) =>
    countryCodes.split(' ').includes(countryCode),
  );
  return entry?.[0] ?? 'VAT';
}
