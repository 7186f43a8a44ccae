- slug: two-tigers
  title: 两只老虎
  titleTranslations: { en: Two Tigers }
  level: A1
  tags: [entertainment, music, school]
  background: stage
  song:
    credit: Traditional words, to the 18th-century French melody of Frère Jacques.
    singer: kai
    beatsPerMinute: 88
    beatsPerBar: 4
    introBeats: 4
    transpose: -9
    instrument: piano
    chords: C G7 | C | C | C | C | C | C | C G7 C C | C G7 C C | C
    lines:
      - text: 两只老虎，两只老虎，
        translations: { en: 'Two tigers, two tigers,' }
        readings: { 只: zhī }
        melody: C4 D4 E4 C4 C4 D4 E4 C4
      - text: 跑得快，跑得快。
        translations: { en: 'Running fast, running fast.' }
        readings: { 得: de }
        melody: E4 F4 G4:2 E4 F4 G4:2
      - text: 一只没有耳朵，一只没有尾巴，
        translations: { en: 'One has no ears, one has no tail.' }
        readings: { 只: zhī }
        melody: G4:0.5 A4:0.5 G4:0.5 F4:0.5 E4 C4 G4:0.5 A4:0.5 G4:0.5 F4:0.5 E4 C4
      - text: 真奇怪，真奇怪！
        translations: { en: 'How strange, how strange!' }
        melody: C4 G3 C4:2 C4 G3 C4:2

- slug: jasmine-flower
  title: 茉莉花
  titleTranslations: { en: Jasmine Flower }
  level: A2
  tags: [entertainment, music, travel]
  background: garden
  song:
    credit: Traditional words and melody from Jiangsu, 18th century.
    singer: lin
    beatsPerMinute: 80
    beatsPerBar: 4
    introBeats: 4
    transpose: -4
    instrument: koto
    chords: C G | C F | C | C F | C | C | F C | C G | C | Am | C | Dm | G Am | Dm | G
    lines:
      - &jasmine
        text: 好一朵美丽的茉莉花，
        translations: { en: 'What a beautiful jasmine flower,' }
        melody: E4 E4:0.5 G4:0.5 A4:0.5~C5:0.5 C5:0.5 A4:0.5 G4 G4:0.5~A4:0.5 G4:2
      - *jasmine
      - text: 芬芳美丽满枝桠，
        translations: { en: 'Fragrant and lovely on every branch,' }
        melody: G4 G4 G4 E4:0.5~G4:0.5 A4 A4 G4:2
      - text: 又香又白人人夸。
        translations: { en: So sweet and white that everyone praises it. }
        melody: E4 D4:0.5~E4:0.5 G4 E4:0.5~D4:0.5 C4 C4:0.5~D4:0.5 C4:2
        readings: { 人人: rén rén }
      - text: 让我来将你摘下，
        translations: { en: Let me pick you }
        melody: E4:0.5~D4:0.5 C4:0.5~E4:0.5 D4:1.5 E4:0.5 G4 A4:0.5~C5:0.5 G4:2
      - text: 送给别人家。
        translations: { en: And give you to someone. }
        melody: D4 E4:0.5~G4:0.5 D4:0.5~E4:0.5 C4:0.5~A3:0.5 G3:2
      - text: 茉莉花呀，茉莉花。
        translations: { en: 'Jasmine flower, oh jasmine flower.' }
        melody: A3 C4 D4:1.5 E4:0.5 C4:0.5~D4:0.5 C4:0.5~A3:0.5 G3:2

- slug: farewell
  title: 送别
  titleTranslations: { en: Farewell }
  level: B2
  membersOnly: true
  tags: [entertainment, music]
  background: harbour
  song:
    credit: Words by Li Shutong (died 1942), 1915. Melody by John Pond Ordway (died 1880).
    singer: leo
    expression: neutral
    beatsPerMinute: 88
    beatsPerBar: 4
    introBeats: 4
    transpose: -13
    instrument: harp
    chords: C G7 | C | F C | C | G7 | C | F C | G7 | C
    lines:
      - text: 长亭外，古道边，
        translations: { en: 'Beyond the pavilion, beside the ancient road,' }
        readings: { 长亭: cháng tíng }
        melody: G4 E4:0.5~G4:0.5 C5:2 A4 C5 G4:2
      - text: 芳草碧连天。
        translations: { en: Sweet green grass stretches to the sky. }
        melody: G4 C4:0.5~D4:0.5 E4 D4:0.5~C4:0.5 D4:2.5 r:1.5
      - text: 晚风拂柳笛声残，
        translations: { en: 'The evening wind stirs the willows as a flute fades,' }
        melody: G4 E4:0.5~G4:0.5 C5:1.5 B4:0.5 A4 C5 G4:2
      - text: 夕阳山外山。
        translations: { en: And the sun sets over hill after hill. }
        melody: G4 D4:0.5~E4:0.5 F4:1.5 B3:0.5 C4:2.5
        readings: { 外: wài }
