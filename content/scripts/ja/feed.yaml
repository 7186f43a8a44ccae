- slug: good-morning
  title: いい朝
  titleTranslations: { en: A Fine Morning, zh: 美好的早晨 }
  level: A1
  tags: [family, conversation]
  background: livingRoom
  ambience: room
  cast: [kai]
  lines:
    - speaker: kai
      text: おはようございます。いい朝ですね。
      translations:
        en: Good morning. What a nice morning.
        zh: 早上好。真是个美好的早晨。
      expression: happy
      prop: sun
    - speaker: kai
      text: 今、午後三時ですか。
      translations:
        en: It's three in the afternoon?
        zh: 现在是下午三点吗？
      expression: surprised
      prop: clock
      pauseMs: 500

- slug: room-for-dessert
  title: 別腹
  titleTranslations: { en: Room for Dessert, zh: 另一个胃 }
  level: A2
  tags: [food, conversation]
  background: cafe
  ambience: cafe
  cast: [lin]
  lines:
    - speaker: lin
      text: もうおなかがいっぱいです。
      translations:
        en: I'm completely full.
        zh: 我已经吃饱了。
      expression: worried
    - speaker: lin
      text: でも、ケーキは食べられます。
      translations:
        en: But I can still eat cake.
        zh: 不过蛋糕还是吃得下的。
      expression: happy
      prop: cake
      pauseMs: 500

- slug: another-umbrella
  title: また傘を買いました
  titleTranslations: { en: Another Umbrella, zh: 又买了一把伞 }
  level: A1
  tags: [shopping, travel]
  background: station
  ambience: station
  cast: [otto]
  lines:
    - speaker: otto
      text: 今日、新しい傘を買いました。
      translations:
        en: I bought a new umbrella today.
        zh: 今天我买了一把新伞。
      expression: happy
      prop: umbrella
    - speaker: otto
      text: 傘は今、電車で東京へ行きました。
      translations:
        en: The umbrella has just left for Tokyo by train.
        zh: 伞刚刚坐电车去东京了。
      expression: sad
      prop: train
      pauseMs: 500

- slug: before-the-exam
  title: 試験の前の日
  titleTranslations: { en: The Day before the Exam, zh: 考试前一天 }
  level: A2
  tags: [exams, school]
  background: library
  ambience: room
  cast: [mia, ben]
  lines:
    - speaker: mia
      text: 試験の勉強は終わりましたか。
      translations:
        en: Have you finished studying for the exam?
        zh: 考试复习完了吗？
      prop: book
    - speaker: ben
      text: 部屋がとてもきれいになりました。
      translations:
        en: My room is very clean now.
        zh: 我的房间变得特别干净。
      expression: happy
      pauseMs: 500

- slug: love-the-sea
  title: 海が好き
  titleTranslations: { en: I Love the Sea, zh: 我喜欢大海 }
  level: A1
  tags: [nature, travel]
  background: beach
  ambience: beach
  cast: [aya]
  lines:
    - speaker: aya
      text: 夏の海が大好きです。
      translations:
        en: I love the sea in summer.
        zh: 我最喜欢夏天的大海了。
      expression: happy
    - speaker: aya
      text: でも、水には入りません。
      translations:
        en: But I don't go in the water.
        zh: 不过我不下水。
      expression: worried

- slug: one-song-only
  title: 一曲だけ
  titleTranslations: { en: Just One Song, zh: 只唱一首 }
  level: B1
  membersOnly: true
  tags: [entertainment]
  background: stage
  ambience: room
  cast: [rosa]
  lines:
    - speaker: rosa
      text: 人の前で歌うのは苦手なんです。
      translations:
        en: I'm no good at singing in front of people.
        zh: 我不太敢在别人面前唱歌。
      expression: worried
    - speaker: rosa
      text: ですから、今日は二時間だけにします。
      translations:
        en: So today I'll keep it to two hours.
        zh: 所以今天只唱两个小时。
      expression: happy
      pauseMs: 500
