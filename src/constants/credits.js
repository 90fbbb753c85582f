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
      { work: 'Autocorrelation: Pitchy', authors: 'Copyright © 2018-2021 Ian Johnson.', license: 'MIT' },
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

export const LICENSE_NOTICES = [
  { license: 'CC BY 3.0', notice: 'Creative Commons Attribution 3.0: creativecommons.org/licenses/by/3.0' },
  { license: 'OFL 1.1', notice: 'SIL Open Font License, Version 1.1: openfontlicense.org' },
  {
    license: 'MIT',
    notice: [
      'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:',
      'The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.',
      'THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.',
    ].join('\n\n'),
  },
];
