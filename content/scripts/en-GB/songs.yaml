- slug: twinkle-twinkle
  title: Twinkle, Twinkle, Little Star
  titleTranslations: { zh: 小星星 }
  level: A1
  tags: [entertainment, music]
  background: night
  song:
    credit: Words by Jane Taylor, 1806. Traditional French melody, published in 1761.
    singer: mia
    beatsPerMinute: 100
    beatsPerBar: 4
    introBeats: 8
    transpose: -2
    instrument: musicBox
    chords: C | F G7 | C | F C | F C | G7 C | C F | C G7 | C F | C G7 | C | F C | F C | G7 C
    lines:
      - &twinkle
        text: Twinkle, twinkle, little star,
        translations: { zh: 一闪一闪，小星星， }
        melody: C4 C4 G4 G4 A4 A4 G4:2
      - &wonder
        text: How I wonder what you are!
        translations: { zh: 我多想知道你是什么！ }
        melody: F4 F4 E4 E4 D4 D4 C4:2
      - text: Up above the world so high,
        translations: { zh: 高高挂在世界之上， }
        melody: G4 G4 F4 F4 E4 E4 D4:2
      - text: Like a diamond in the sky.
        translations: { zh: 好像天空中的一颗钻石。 }
        melody: G4 G4 F4 F4 E4 E4 D4:2
      - *twinkle
      - *wonder

- slug: london-bridge
  title: London Bridge Is Falling Down
  titleTranslations: { zh: 伦敦桥要倒了 }
  level: A2
  tags: [entertainment, music, travel]
  background: stage
  song:
    credit: Traditional words, published about 1744. Traditional melody, published in 1879.
    singer: aya
    beatsPerMinute: 120
    beatsPerBar: 4
    introBeats: 8
    transpose: -3
    instrument: piano
    chords: C | G7 | C | C | G7 | C | C | C | G7 | C | C | C | G7 | C | C | C | G7 | C
    lines:
      - text: London Bridge is falling down, falling down, falling down.
        translations: { zh: 伦敦桥要倒了，要倒了，要倒了。 }
        melody: &opening G4:1.5 A4:0.5 G4 F4 E4 F4 G4:2 D4 E4 F4:2 E4 F4 G4:2
      - text: London Bridge is falling down, my fair lady.
        translations: { zh: 伦敦桥要倒了，我美丽的女士。 }
        melody: &closing G4:1.5 A4:0.5 G4 F4 E4 F4 G4:2 D4:2 G4:2 E4 C4:2 r
      - text: Build it up with wood and clay, wood and clay, wood and clay.
        translations: { zh: 用木头和黏土把它建起来，木头和黏土，木头和黏土。 }
        melody: *opening
      - text: Build it up with wood and clay, my fair lady.
        translations: { zh: 用木头和黏土把它建起来，我美丽的女士。 }
        melody: *closing

- slug: my-bonnie
  title: My Bonnie Lies over the Ocean
  titleTranslations: { zh: 我的邦妮在大洋彼岸 }
  level: B1
  membersOnly: true
  tags: [entertainment, music, travel]
  background: ferry
  song:
    credit: Traditional Scottish words and melody, published in 1881.
    singer: lin
    expression: neutral
    beatsPerMinute: 116
    beatsPerBar: 3
    introBeats: 5
    transpose: 3
    instrument: guitar
    chords: C | G7 | C | F | C | C | C | D7 | G7 | G7 | C | F | C | C | F | G7 | C
    lines:
      - &ocean
        text: My Bonnie lies over the ocean,
        translations: { zh: 我的邦妮在大洋彼岸， }
        melody: G3 E4:1.5 D4:0.5 C4 D4 C4 A3 G3 E3:3 r
      - text: My Bonnie lies over the sea.
        translations: { zh: 我的邦妮在大海那边。 }
        melody: G3 E4:1.5 D4:0.5 C4 C4 B3 C4 D4:3 r:2
      - *ocean
      - text: Oh, bring back my Bonnie to me.
        translations: { zh: 啊，把我的邦妮带回我身边。 }
        melody: G3 A3 D4 C4 B3 A3 B3 C4:3
