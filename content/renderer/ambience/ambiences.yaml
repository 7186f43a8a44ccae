# An ambience is a list of layers. levelDb is a layer's RMS level in dBFS; voices are at -18.
# noise: filtered noise whose level swells by swellDepth, about swellHz times a second.
# tones: decaying partials, played in groups of count about every intervalMs. glide is the ratio of
#   the final frequency to the first.
room:
  - &roomTone { kind: noise, bandHz: [60, 320], levelDb: -52, swellHz: 0.1, swellDepth: 0.1 }
cafe:
  - &chatter { kind: noise, bandHz: [250, 650], levelDb: -44, swellHz: 2.3, swellDepth: 0.45 }
  - { kind: noise, bandHz: [900, 1600], levelDb: -54, swellHz: 3.7, swellDepth: 0.6 }
  - &crockery
    kind: tones
    partialsHz: [2650, 4130, 5870]
    durationMs: 260
    count: 2
    intervalMs: 3800
    levelDb: -46
kitchen:
  - *roomTone
  - { kind: noise, bandHz: [3000, 7000], levelDb: -54, swellHz: 9, swellDepth: 0.5 }
  - { kind: tones, partialsHz: [330], glide: 1.9, durationMs: 60, intervalMs: 320, levelDb: -49 }
  - *crockery
office:
  - { kind: noise, bandHz: [80, 500], levelDb: -48, swellHz: 0.1, swellDepth: 0.05 }
  - kind: tones
    partialsHz: [1150, 1930, 3170, 4410]
    durationMs: 25
    count: 7
    gapMs: 110
    intervalMs: 3200
    levelDb: -47
street:
  - { kind: noise, bandHz: [60, 420], levelDb: -42, swellHz: 0.14, swellDepth: 0.6 }
  - { kind: noise, bandHz: [700, 2200], levelDb: -53, swellHz: 0.14, swellDepth: 0.8 }
  - &bicycleBell
    kind: tones
    partialsHz: [2900, 3760]
    durationMs: 320
    count: 2
    intervalMs: 11000
    levelDb: -47
market:
  - *chatter
  - { kind: noise, bandHz: [800, 1800], levelDb: -51, swellHz: 3.1, swellDepth: 0.6 }
  - *bicycleBell
station:
  - { kind: noise, bandHz: [60, 240], levelDb: -45, swellHz: 0.08, swellDepth: 0.5 }
  - *chatter
  - { kind: tones, partialsHz: [659, 831, 988], durationMs: 1600, intervalMs: 12000, levelDb: -44 }
train:
  - { kind: noise, bandHz: [60, 300], levelDb: -42, swellHz: 1.4, swellDepth: 0.25 }
  - kind: tones
    partialsHz: [95, 163, 271]
    durationMs: 130
    count: 2
    intervalMs: 1100
    levelDb: -42
harbour:
  - { kind: noise, bandHz: [120, 900], levelDb: -43, swellHz: 0.3, swellDepth: 0.6 }
  - &gulls
    kind: tones
    partialsHz: [1500, 3000, 4500]
    glide: 0.72
    durationMs: 380
    count: 3
    intervalMs: 6500
    levelDb: -46
beach:
  - { kind: noise, bandHz: [100, 1400], levelDb: -42, swellHz: 0.15, swellDepth: 0.85 }
  - *gulls
park:
  - { kind: noise, bandHz: [200, 1500], levelDb: -50, swellHz: 0.17, swellDepth: 0.6 }
  - kind: tones
    partialsHz: [3100]
    glide: 1.4
    durationMs: 110
    count: 4
    intervalMs: 3400
    levelDb: -45
  - kind: tones
    partialsHz: [4600]
    glide: 0.7
    durationMs: 220
    count: 2
    intervalMs: 5200
    levelDb: -48
night:
  - *roomTone
  - { kind: tones, partialsHz: [4400], durationMs: 45, count: 4, intervalMs: 900, levelDb: -48 }
rain:
  - { kind: noise, bandHz: [500, 5000], levelDb: -47, swellHz: 0.2, swellDepth: 0.2 }
  - { kind: tones, partialsHz: [1300], glide: 1.6, durationMs: 35, intervalMs: 260, levelDb: -48 }
wind:
  - { kind: noise, bandHz: [150, 520], levelDb: -43, swellHz: 0.19, swellDepth: 0.8 }
  - { kind: noise, bandHz: [700, 950], levelDb: -53, swellHz: 0.11, swellDepth: 0.9 }
