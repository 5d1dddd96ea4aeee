export const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

export type Download = {
  filename: string;
  type: keyof typeof FILE_TYPES;
  content: Uint8Array<ArrayBuffer>;
};

/** A share sheet does not say whether the file went anywhere, so a phone can only offer it. */
export type Delivery = 'saved' | 'offered';
