/** The words for each field that is chosen from chips or typed. */
export const TYPED_CHOICES = {
  tailNumber: {
    label: 'Tail',
    more: 'Other',
    moreInFull: 'Other tail number',
    title: 'Tail number',
    listLabel: 'Flown lately',
    inputLabel: 'Tail number',
    placeholder: 'Such as 08-20123',
    noneLabel: 'No tail',
  },
  mission: {
    label: 'Mission',
    more: 'More',
    moreInFull: 'More missions',
    title: 'Mission',
    listLabel: 'Choose one',
    inputLabel: 'Custom mission',
    placeholder: 'Such as Medevac',
    noneLabel: 'No mission',
  },
  dutyPosition: {
    label: 'Duty',
    more: 'More',
    moreInFull: 'More duty positions',
    title: 'Duty position',
    listLabel: 'Choose one',
    inputLabel: 'Custom duty position',
    placeholder: 'Such as AMC',
    noneLabel: null,
  },
} as const;

export type TypedChoiceName = keyof typeof TYPED_CHOICES;
