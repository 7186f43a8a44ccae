- slug: breakfast-words
  title: 朝ご飯
  titleTranslations: { en: Breakfast, zh: 早饭 }
  level: A1
  tags: [food, kids]
  background: kitchen
  ambience: kitchen
  cast: [lin, ben]
  lines:
    - speaker: lin
      text: 私は毎朝、ご飯を食べます。
      translations:
        en: I eat rice every morning.
        zh: 我每天早上吃米饭。
      prop: rice
    - speaker: ben
      text: 私はパンと卵が好きです。
      translations:
        en: I like bread and eggs.
        zh: 我喜欢面包和鸡蛋。
      prop: bread
    - speaker: lin
      text: お茶を飲みますか。
      translations:
        en: Will you have some tea?
        zh: 你喝茶吗？
      prop: tea
    - speaker: ben
      text: いいえ、冷たい水をください。
      translations:
        en: No, cold water, please.
        zh: 不了，请给我凉水。
      expression: happy
      prop: water

- slug: my-family
  title: 私の家族
  titleTranslations: { en: My Family, zh: 我的家人 }
  level: A1
  tags: [family, kids]
  background: livingRoom
  ambience: room
  cast: [noor]
  lines:
    - speaker: noor
      text: これは私の家です。
      translations:
        en: This is my house.
        zh: 这是我的家。
      prop: house
      readings: { 家: いえ }
    - speaker: noor
      text: 父と母と兄がいます。
      translations:
        en: I have a father, a mother and an older brother.
        zh: 我有爸爸、妈妈和哥哥。
      expression: happy
      prop: photo
    - speaker: noor
      text: 小さい犬は外で遊びます。
      translations:
        en: The little dog plays outside.
        zh: 小狗在外面玩。
      prop: dog
    - speaker: noor
      text: 猫は私のベッドで寝ます。
      translations:
        en: The cat sleeps in my bed.
        zh: 猫在我的床上睡觉。
      expression: worried
      prop: cat

- slug: how-much
  title: いくらですか
  titleTranslations: { en: How Much Is It?, zh: 多少钱？ }
  level: A1
  tags: [shopping, food]
  background: market
  ambience: market
  cast: [mia, otto]
  lines:
    - speaker: mia
      text: この赤いりんごはいくらですか。
      translations:
        en: How much is this red apple?
        zh: 这个红苹果多少钱？
      prop: apple
    - speaker: otto
      text: 百円です。安いですよ。
      translations:
        en: A hundred yen. It's cheap.
        zh: 一百日元。很便宜的。
      expression: happy
      prop: money
    - speaker: mia
      text: あの魚も買います。高いですか。
      translations:
        en: I'll buy that fish too. Is it expensive?
        zh: 那条鱼我也要。贵吗？
      prop: fish
    - speaker: otto
      text: あれは猫の昼ご飯です。
      translations:
        en: That's the cat's lunch.
        zh: 那是猫的午饭。
      expression: worried
      prop: cat

- slug: school-day
  title: 学校の一日
  titleTranslations: { en: A Day at School, zh: 学校的一天 }
  level: A1
  tags: [school, exams]
  background: blossom
  ambience: park
  cast: [kai]
  lines:
    - speaker: kai
      text: 毎日、友達と学校へ行きます。
      translations:
        en: I go to school with my friend every day.
        zh: 我每天和朋友去学校。
      expression: happy
      prop: school
    - speaker: kai
      text: 日本語の本を読みます。
      translations:
        en: I read Japanese books.
        zh: 我读日语书。
      prop: book
    - speaker: kai
      text: 先生の話を聞いて、手紙を書きます。
      translations:
        en: I listen to the teacher and write a letter.
        zh: 我听老师讲课，然后写信。
      prop: letter
    - speaker: kai
      text: 夜はうちでテレビを見ます。
      translations:
        en: At night I watch television at home.
        zh: 晚上在家看电视。
      expression: happy
      prop: moon
