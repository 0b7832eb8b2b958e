export const vehicleScan = {
  method: {
    title: 'Scan',
    description: 'From a photo of the car or its registration document',
  },
  submit: 'Identify vehicle',
  guide: {
    title: 'Car or registration document',
    description: 'Photograph the whole car, or the unfolded document for exact details.',
  },
  privacy:
    'The holder’s name and address are never extracted. Photos are discarded after the analysis, unless you choose to store the document.',
  enterTypeCodes: 'Enter HSN/TSN',
  limitReached:
    'The free plan includes {{limit}} vehicles. To add the scanned car to your garage, you need another plan.',
  sources: {
    car: 'Identified from a photo of the car',
    registration_document: 'Read from the registration document',
  },
  documentTitle: 'Registration document',
  moreChecks: 'More about this model',
  typeCodes: {
    confirmed: 'HSN and TSN match this model in the KBA’s list.',
    mismatch: 'The KBA lists another model for this HSN and TSN. Please check them.',
    not_listed: 'This HSN and TSN aren’t in the KBA’s list. Please check them.',
  },
  addToGarage: 'Add to garage',
  disclaimer: 'Read by AI, which can be wrong. Check the details before you rely on them.',
};
