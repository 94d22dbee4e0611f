/** What came of handing a `tel:` or `mailto:` link to the device. */
export type Handover = 'opened' | 'refused' | 'unknown';
