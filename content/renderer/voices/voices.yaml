# Each cast member is a source voice with its formants scaled by formantRatio and its pitch shifted
# by semitones. speed multiplies the speaking rate.
en-US:
  mia: { source: slt, formantRatio: 1.04, semitones: 3, speed: 1 }
  lin: { source: slt, formantRatio: 1, semitones: 1, speed: 0.97 }
  aya: { source: slt, formantRatio: 1.09, semitones: 5.5, speed: 1.02 }
  noor: { source: slt, formantRatio: 0.96, semitones: 2, speed: 1 }
  rosa: { source: slt, formantRatio: 0.94, semitones: -1, speed: 0.9 }
  ben: { source: rms, formantRatio: 1.03, semitones: 2.5, speed: 1.08 }
  leo: { source: rms, formantRatio: 1.07, semitones: 4.5, speed: 1.1 }
  sam: { source: rms, formantRatio: 1, semitones: 0.5, speed: 1.05 }
  kai: { source: rms, formantRatio: 1.11, semitones: 6.5, speed: 1.1 }
  otto: { source: rms, formantRatio: 0.96, semitones: -1, speed: 0.98 }
en-GB:
  mia: { source: pico, formantRatio: 1.03, semitones: 2, speed: 1 }
  lin: { source: pico, formantRatio: 1, semitones: 0, speed: 0.98 }
  aya: { source: pico, formantRatio: 1.08, semitones: 4.5, speed: 1.02 }
  noor: { source: pico, formantRatio: 0.97, semitones: 1, speed: 1 }
  rosa: { source: pico, formantRatio: 0.95, semitones: -1.5, speed: 0.92 }
  ben: { source: pico, formantRatio: 0.87, semitones: -6.5, speed: 1 }
  leo: { source: pico, formantRatio: 0.89, semitones: -5.5, speed: 1.02 }
  sam: { source: pico, formantRatio: 0.85, semitones: -7.5, speed: 0.98 }
  kai: { source: pico, formantRatio: 0.91, semitones: -4, speed: 1.03 }
  otto: { source: pico, formantRatio: 0.83, semitones: -8.5, speed: 0.92 }
ja:
  mia: { source: mei, formantRatio: 0.98, semitones: -3, speed: 1 }
  lin: { source: mei, formantRatio: 0.95, semitones: -4.5, speed: 0.97 }
  aya: { source: mei, formantRatio: 1.01, semitones: -1, speed: 1.02 }
  noor: { source: mei, formantRatio: 0.93, semitones: -6, speed: 1 }
  rosa: { source: mei, formantRatio: 0.9, semitones: -8, speed: 0.9 }
  ben: { source: m001, formantRatio: 1.02, semitones: 0.5, speed: 1 }
  leo: { source: m001, formantRatio: 1.05, semitones: 2, speed: 1.02 }
  sam: { source: m001, formantRatio: 0.99, semitones: -1.5, speed: 0.98 }
  kai: { source: m001, formantRatio: 1.09, semitones: 3.5, speed: 1.03 }
  otto: { source: m001, formantRatio: 0.95, semitones: -3.5, speed: 0.9 }
zh:
  mia: { source: gcin, formantRatio: 1.18, semitones: 10, speed: 1 }
  lin: { source: gcin, formantRatio: 1.16, semitones: 8.5, speed: 0.98 }
  aya: { source: gcin, formantRatio: 1.22, semitones: 11.5, speed: 1.02 }
  noor: { source: gcin, formantRatio: 1.14, semitones: 7.5, speed: 1 }
  rosa: { source: gcin, formantRatio: 1.12, semitones: 6, speed: 0.92 }
  ben: { source: gcin, formantRatio: 1, semitones: 0, speed: 1 }
  leo: { source: gcin, formantRatio: 1.03, semitones: 1.5, speed: 1.02 }
  sam: { source: gcin, formantRatio: 0.97, semitones: -1.5, speed: 0.98 }
  kai: { source: gcin, formantRatio: 1.06, semitones: 3, speed: 1.03 }
  otto: { source: gcin, formantRatio: 0.94, semitones: -3, speed: 0.92 }
