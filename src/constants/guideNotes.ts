export type GuideTopic = 'comb' | 'crop' | 'moult' | 'vet';

export const GUIDE_TOPIC_LABELS: Record<GuideTopic, string> = {
  comb: 'Comb',
  crop: 'Crop',
  moult: 'Moult',
  vet: 'Vet',
};

export interface GuideNoteSection {
  heading: string;
  text: string;
}

export interface GuideNote {
  title: string;
  /** Describes the illustration for screen readers. */
  illustrationLabel: string;
  introduction: string;
  sections: GuideNoteSection[];
}

export const GUIDE_NOTES: Record<GuideTopic, GuideNote> = {
  comb: {
    title: 'A healthy comb',
    illustrationLabel:
      'Five combs: bright red, pink, pale, scabbed, and purple or dark',
    introduction:
      'I look at the comb first. Learn her usual colour, and you will notice when it changes.',
    sections: [
      {
        heading: 'Bright red',
        text: 'This is the colour of a hen in lay. A pullet’s comb grows and reddens before her first egg.',
      },
      {
        heading: 'Pink or pale',
        text: 'Normal in young, old and moulting hens. In a laying hen it may be heat, or anaemia from mites, lice or worms. If it stays pale, show a vet.',
      },
      {
        heading: 'Specks or scabs',
        text: 'Usually dried blood from a scratch. Raised spots may be fowlpox, and white flakes need a vet.',
      },
      {
        heading: 'Purple or dark',
        text: 'A comb that has turned this colour points to poor circulation or trouble breathing, and she should see a vet the same day. Silkies, Ayam Cemanis and Sumatras are dark by nature.',
      },
    ],
  },
  crop: {
    title: 'A healthy crop',
    illustrationLabel:
      'The crop at the base of a hen’s neck, flat in the morning and round in the evening',
    introduction:
      'The crop is her food store, at the base of her neck. It tells you most in the morning, before she has eaten.',
    sections: [
      {
        heading: 'Full by evening',
        text: 'It fills through the day, so a full crop at bedtime is just as it should be.',
      },
      {
        heading: 'Empty by morning',
        text: 'Feel it gently before her first feed. It should have emptied overnight.',
      },
      {
        heading: 'Still hard in the morning',
        text: 'That suggests a blockage, and it is worth showing a vet.',
      },
      {
        heading: 'Still squishy, or smelling sour',
        text: 'That is usually an overgrowth of yeast, and it is worth showing a vet too.',
      },
    ],
  },
  moult: {
    title: 'A healthy moult',
    illustrationLabel:
      'A hen numbered in the order of her moult: head, neck, breast, body, wings, tail',
    introduction:
      'About once a year, as the days shorten, she changes her whole coat. It looks worse than it is.',
    sections: [
      {
        heading: 'From head to tail',
        text: 'The feathers go in order: head, neck, breast, body, wings, and last of all the tail.',
      },
      {
        heading: 'It takes months',
        text: 'Three or four is typical. A quick moulter is done in two or three, and a slow one may take six.',
      },
      {
        heading: 'Fewer eggs, a paler comb',
        text: 'Most hens stop laying while they moult, and the comb fades. Both are normal.',
      },
      {
        heading: 'Look at the skin',
        text: 'In a moult, the skin beneath is healthy. Parasites, wounds or sore skin mean that something else is going on.',
      },
    ],
  },
  vet: {
    title: 'When to see a vet',
    illustrationLabel: 'A hen beside a vet’s bag',
    introduction:
      'Hens hide early illness, so trust what you notice. I am a keeper, not a vet, and when in doubt I ask one.',
    sections: [
      {
        heading: 'If you suspect bird flu',
        text: 'The signs include sudden deaths, a swollen head, a swollen blue comb, trouble breathing, a twisted neck and a sharp fall in eggs. Suspected bird flu must be reported to your animal health authority straight away, even if the signs are mild.',
      },
      {
        heading: 'After medicine',
        text: 'Her eggs may have to be thrown away for a while. Ask the vet for how long.',
      },
    ],
  },
};
