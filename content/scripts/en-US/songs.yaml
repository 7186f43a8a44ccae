- slug: mary-had-a-little-lamb
  title: Mary Had a Little Lamb
  titleTranslations: { zh: 玛丽有只小羊羔 }
  level: A1
  tags: [entertainment, music, school]
  background: park
  song:
    credit: Words by Sarah Josepha Hale, 1830. Traditional melody, published in 1867.
    singer: aya
    beatsPerMinute: 112
    beatsPerBar: 4
    introBeats: 8
    transpose: -1
    instrument: piano
    chords: C | G7 | C | C | G7 | C | C | C | G7 | C | C | C | G7 | C | C | C | G7 | C
    lines:
      - text: Mary had a little lamb, little lamb, little lamb.
        translations: { zh: 玛丽有只小羊羔，小羊羔，小羊羔。 }
        melody: E4:1.5 D4:0.5 C4 D4 E4 E4 E4:2 D4 D4 D4:2 E4 G4 G4:2
      - text: Mary had a little lamb, its fleece was white as snow.
        translations: { zh: 玛丽有只小羊羔，它的毛像雪一样白。 }
        melody: E4:1.5 D4:0.5 C4 D4 E4 E4 E4 E4 D4 D4 E4 D4 C4:2 r
      - text: And everywhere that Mary went, Mary went, Mary went,
        translations: { zh: 不管玛丽走到哪里，走到哪里，走到哪里， }
        melody: D4 E4:1.5 D4:0.5 C4 D4 E4 E4 E4:2 D4 D4 D4:2 E4 G4 G4:2
      - text: Everywhere that Mary went, the lamb was sure to go.
        translations: { zh: 不管玛丽走到哪里，小羊羔都会跟着去。 }
        melody: E4:1.5 D4:0.5 C4 D4 E4 E4 E4 E4 D4 D4 E4 D4 C4:3

- slug: jingle-bells
  title: Jingle Bells
  titleTranslations: { zh: 铃儿响叮当 }
  level: A2
  tags: [entertainment, music]
  background: stage
  song:
    credit: Words and melody by James Lord Pierpont, 1857.
    singer: mia
    beatsPerMinute: 126
    beatsPerBar: 4
    introBeats: 8
    transpose: -2
    instrument: musicBox
    chords: C | G7 | C | C | C | C | F | C | D7 | G7 | C | C | C | C | F | C | G7 | C
    lines:
      - &jingleBells
        text: Jingle bells, jingle bells, jingle all the way!
        translations: { zh: 叮叮当，叮叮当，一路响叮当！ }
        melody: E4 E4 E4:2 E4 E4 E4:2 E4 G4 C4:1.5 D4:0.5 E4:3 r
      - text: Oh, what fun it is to ride in a one-horse open sleigh!
        translations: { zh: 坐着一匹马拉的敞篷雪橇，多么快乐！ }
        melody: F4 F4 F4:1.5 F4:0.5 F4 E4 E4 E4:0.5 E4:0.5 E4 D4 D4 E4 D4:2~G4 r
      - *jingleBells
      - text: Oh, what fun it is to ride in a one-horse open sleigh!
        translations: { zh: 坐着一匹马拉的敞篷雪橇，多么快乐！ }
        melody: F4 F4 F4:1.5 F4:0.5 F4 E4 E4 E4:0.5 E4:0.5 G4 G4 F4 D4 C4:3

- slug: home-on-the-range
  title: Home on the Range
  titleTranslations: { zh: 牧场是我家 }
  level: B1
  membersOnly: true
  tags: [entertainment, music, travel]
  background: livingRoom
  song:
    credit: Words by Brewster Higley and melody by Daniel Kelley, about 1873.
    singer: noor
    beatsPerMinute: 108
    beatsPerBar: 3
    introBeats: 5
    transpose: -5
    instrument: guitar
    chords: F | C7 | F | F7 | Bb | Bb | F | G7 | C7 | C7 | F | F7 | Bb | Bb | F | C7 | F
    lines:
      - text: Oh, give me a home where the buffalo roam,
        translations: { zh: 啊，给我一个家，那里有野牛漫步， }
        melody: C4 C4 F4 G4 A4:2 F4:0.5 E4:0.5 D4 Bb4 Bb4 Bb4:2
      - text: Where the deer and the antelope play,
        translations: { zh: 那里有鹿和羚羊嬉戏， }
        melody: A4:0.5 Bb4:0.5 C5:2 F4:0.5 F4:0.5 F4 E4 F4 G4:3 r:2
      - text: Where seldom is heard a discouraging word,
        translations: { zh: 那里难得听到一句丧气话， }
        melody: C4 C4 F4 G4 A4:2 F4:0.5 E4:0.5 D4 Bb4 Bb4 Bb4:2
      - text: And the skies are not cloudy all day.
        translations: { zh: 天空也不会整日阴沉。 }
        melody: Bb4:0.5 Bb4:0.5 A4:1.5 G4:0.5 F4 E4 F4 G4 F4:3
