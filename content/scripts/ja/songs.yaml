- slug: haru-ga-kita
  title: 春が来た
  titleTranslations: { en: Spring Has Come, zh: 春天来了 }
  level: A1
  tags: [entertainment, music, school]
  background: park
  song:
    credit: Words by Tatsuyuki Takano (died 1947) and melody by Teiichi Okano (died 1941), 1910.
    singer: mia
    beatsPerMinute: 104
    beatsPerBar: 4
    introBeats: 8
    transpose: -5
    instrument: piano
    chords: C | F G7 | C | C | F C | G | C | F | C G7 | C | C | C | F C | G | C | F | C G7 | C
    lines:
      - text: 春が来た、春が来た、どこに来た。
        translations:
          {
            en: 'Spring has come, spring has come. Where has it come?',
            zh: 春天来了，春天来了，来到了哪里？,
          }
        melody: &question G4 E4:0.5 F4:0.5 G4 A4 G4 E4:0.5 F4:0.5 G4 C5 A4 G4 E4:1.5 C4:0.5 D4:2.5 r:1.5
      - text: 山に来た、里に来た、野にも来た。
        translations:
          {
            en: 'To the hills, to the village, and to the fields too.',
            zh: 来到山上，来到村里，也来到田野。,
          }
        readings: { 里: さと, 野: の }
        melody: &answer G4 A4:0.5 G4:0.5 E4 G4 C5 D5:0.5 C5:0.5 A4 C5 G4 E5 D5:1.5 G4:0.5 C5:2.5 r:1.5
      - text: 花が咲く、花が咲く、どこに咲く。
        translations:
          {
            en: 'Flowers bloom, flowers bloom. Where do they bloom?',
            zh: 花开了，花开了，开在哪里？,
          }
        melody: *question
      - text: 山に咲く、里に咲く、野にも咲く。
        translations:
          {
            en: 'In the hills, in the village, and in the fields too.',
            zh: 开在山上，开在村里，也开在田野。,
          }
        readings: { 里: さと, 野: の }
        melody: *answer

- slug: sakura-sakura
  title: さくらさくら
  titleTranslations: { en: Cherry Blossoms, zh: 樱花 }
  level: A2
  tags: [entertainment, music, travel]
  background: blossom
  song:
    credit: Traditional melody of the Edo period. Anonymous words from a school songbook of 1941.
    singer: aya
    expression: neutral
    beatsPerMinute: 88
    beatsPerBar: 4
    introBeats: 4
    transpose: -3
    instrument: koto
    chords: Am | Asus2 | Asus2 | Am | Dm | Am | Esus4 | Am | Dm | Am | Esus4 | Asus2 | Asus2 | Dm | Esus4
    lines:
      - &sakura
        text: さくら、さくら
        translations: { en: 'Cherry blossoms, cherry blossoms,', zh: 樱花啊，樱花啊 }
        melody: A4 A4 B4:2 A4 A4 B4:2
      - text: 野山も里も、見わたす限り
        translations:
          { en: 'Over hills and villages, as far as the eye can see.', zh: 山野和村庄，一望无际 }
        readings: { 里: さと, 見わたす: みわたす }
        melody: &verse A4 B4 C5 B4 A4 B4:0.5~A4:0.5 F4:2 E4 C4 E4 F4 E4 E4:0.5~C4:0.5 B3:2
      - text: かすみか雲か、朝日ににおう
        translations:
          { en: 'Is it mist or cloud, glowing in the morning sun?', zh: 是霞还是云，在朝阳中绚烂 }
        melody: *verse
      - *sakura
      - text: 花ざかり
        translations: { en: In full bloom., zh: 正在盛开 }
        melody: E4 F4 B4:0.5~A4:0.5 F4 E4:3
        readings: { 花ざかり: はなざかり }

- slug: furusato
  title: ふるさと
  titleTranslations: { en: My Home Town, zh: 故乡 }
  level: B1
  membersOnly: true
  tags: [entertainment, music]
  background: stage
  song:
    credit: Words by Tatsuyuki Takano (died 1947) and melody by Teiichi Okano (died 1941), 1914.
    singer: kai
    expression: neutral
    beatsPerMinute: 92
    beatsPerBar: 3
    introBeats: 6
    transpose: -14
    instrument: guitar
    chords: F | C7 | F | C7 | F | F | Bb | F | C7 | F | C7 | F | Bb | F | F | Dm | Bb C7 C7 | F
    lines:
      - text: うさぎ追いし、かの山
        translations: { en: 'Those hills where I chased rabbits,', zh: 追过兔子的那座山 }
        melody: F4 F4 F4 G4:1.5 A4:0.5 G4 A4 A4 Bb4 C5:2 r
      - text: こぶな釣りし、かの川
        translations: { en: That river where I fished for little carp., zh: 钓过小鲫鱼的那条河 }
        readings: { こぶな: こぶな, 川: かわ }
        melody: Bb4 C5 D5 A4:1.5 Bb4:0.5 A4 G4 G4 E4 F4:2 r
      - text: 夢は今もめぐりて
        translations: { en: They still come back in my dreams., zh: 至今仍在梦中萦绕 }
        melody: G4:0.5~F4:0.5 G4 C4 F4:0.5~G4:0.5 A4 A4 Bb4:0.5~A4:0.5 Bb4:1.5~D5:0.5 C5:0.5~Bb4:0.5 A4 r
      - text: 忘れがたき、ふるさと
        translations: { en: I can never forget my home town., zh: 难以忘怀的故乡 }
        melody: C5 C5 C5 F4:1.5 G4:0.5 A4 Bb4 Bb4 G4 F4:2.5
