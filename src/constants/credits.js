/** Third-party recordings, data and fonts that ship in the app. CREDITS.md lists the same works. */
export const CREDIT_GROUPS = [
  {
    title: 'Guitar recordings',
    credits: [
      {
        work: 'Nylon guitar',
        authors:
          'Recorded by quartertone (Freesound), edited by Nicholaus Brosowsky for tonejs-instruments. Trimmed, retuned and resampled for Fretwren.',
        license: 'CC BY 3.0',
      },
      {
        work: 'Classical guitar',
        authors:
          'Recorded by the University of Iowa, edited by Nicholaus Brosowsky for tonejs-instruments. Trimmed, retuned and resampled for Fretwren.',
        license: 'CC BY 3.0',
      },
      {
        work: 'Steel guitar',
        authors:
          'From the Fluid R3 SoundFont. Copyright © 2000-2002, 2008 Frank Wen and contributors; © 2008 Toby Smithe.',
        license: 'MIT',
      },
    ],
  },
  {
    title: 'Data and algorithms',
    credits: [
      { work: 'Chord shapes: chords-db', authors: 'Copyright © 2016 David Rubert.', license: 'MIT' },
      { work: 'Scales and music theory: Tonal', authors: 'Copyright © 2015 danigb.', license: 'MIT' },
      { work: 'Autocorrelation: Pitchy', authors: 'Copyright © Ian Johnson.', license: '0BSD' },
    ],
  },
  {
    title: 'Fonts and icons',
    credits: [
      { work: 'Inter', authors: 'Copyright © 2020 The Inter Project Authors.', license: 'OFL 1.1' },
      {
        work: 'Roboto Mono',
        authors: 'Copyright © 2015 The Roboto Mono Project Authors.',
        license: 'OFL 1.1',
      },
      { work: 'Ionicons', authors: 'Copyright © 2015-present Ionic.', license: 'MIT' },
    ],
  },
];
